import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

export type PdfDocument = { html: string; fileName: string };

export type PdfService = {
  /** Renders the document on the device and opens the share sheet. */
  sharePdf: (document: PdfDocument) => Promise<void>;
};

/** US Letter, landscape, in points. */
const PAGE_SIZE = { width: 792, height: 612 };
export const PAGE_MARGIN_PT = 36;

export const nativePdf: PdfService = {
  sharePdf: async ({ html, fileName }) => {
    // iOS takes the margins from this option, and Android from the document's @page rule.
    const margins = {
      top: PAGE_MARGIN_PT,
      right: PAGE_MARGIN_PT,
      bottom: PAGE_MARGIN_PT,
      left: PAGE_MARGIN_PT,
    };
    const { uri } = await printToFileAsync({ html, margins, ...PAGE_SIZE });
    const namedFile = new File(Paths.cache, fileName);
    await new File(uri).move(namedFile, { overwrite: true });
    await shareAsync(namedFile.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};
