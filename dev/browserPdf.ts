import type { PdfService } from '@/core/services/pdf';

/** Opens the document in a new tab, from which the browser prints it to PDF. */
export const browserPdf: PdfService = {
  sharePdf: async ({ html }) => {
    window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
  },
};
