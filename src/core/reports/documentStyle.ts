import { DIRECTIVE_DISCLAIMER } from '../disclaimer';
import type { Markup } from './markup';
import { PAGE_MARGIN_PT } from '../services/pdf';

// Table rows are flex boxes because WebKit, which prints on iOS, ignores break-inside on table rows.
export const documentStyle: Markup = {
  source: `<style>
@page {
  size: letter landscape;
  margin: ${PAGE_MARGIN_PT}pt;
  @bottom-left { content: "${DIRECTIVE_DISCLAIMER}"; font: 7.5pt Helvetica, Arial, sans-serif; }
  @bottom-right { content: "Page " counter(page) " of " counter(pages); font: 7.5pt Helvetica, Arial, sans-serif; }
}
* { box-sizing: border-box; margin: 0; }
body { color: #0c1b2a; font: 9pt/1.3 Helvetica, Arial, sans-serif; overflow-wrap: anywhere; -webkit-print-color-adjust: exact; }
h1 { font-size: 19pt; margin: 2pt 0 8pt; }
h2 { font-size: 11.5pt; }
small { display: block; color: #44546a; font-size: 7.5pt; font-weight: normal; }
.label { color: #44546a; font-size: 7pt; font-weight: bold; letter-spacing: 0.4pt; text-transform: uppercase; }
.identifier { font: bold 9.5pt Menlo, "DejaVu Sans Mono", monospace; }
.entry { white-space: pre-wrap; }
.alert { color: #b8261d; font-weight: bold; }
.fields { display: flex; border: 0.75pt solid #0c1b2a; }
.fields > div { flex: 1 1 auto; min-width: 14%; min-height: 34pt; padding: 4pt 7pt; font-size: 11pt; }
.fields > div + div { border-left: 0.5pt solid #8494a8; }
.warning { margin-top: 6pt; padding: 5pt 7pt; border: 1pt solid #8a5300; background: #fff1d6; }
table { width: 100%; margin-top: 14pt; border-spacing: 0; table-layout: fixed; }
table.short, thead { break-inside: avoid; }
tr { display: flex; break-inside: avoid; }
th, td { flex: none; display: block; padding: 3pt 5pt; border: solid #8494a8; border-width: 0 0.5pt 0.5pt 0; text-align: left; }
th { background: #e9eef4; font-size: 7.5pt; }
td { min-height: 42pt; }
tr > :nth-child(1) { width: 13%; border-left-width: 0.5pt; }
tr > :nth-child(2) { width: 19%; }
tr > :nth-child(3) { width: 23%; }
tr > :nth-child(4) { width: 10%; }
tr > :nth-child(5) { width: 9%; }
tr > :nth-child(6) { width: 11%; }
tr > :nth-child(7) { width: 15%; }
tr > th.product { width: 100%; padding: 0 0 4pt; border-width: 0 0 1pt; border-color: #0c1b2a; background: none; font-size: 9pt; font-weight: normal; }
.product h2 span { font-size: 9.5pt; font-weight: normal; margin-left: 6pt; }
.choice { display: inline-block; margin: 0 6pt 2pt 0; font-size: 8pt; white-space: nowrap; }
.choice b { display: inline-block; width: 8pt; height: 8pt; margin-right: 2.5pt; border: 0.5pt solid; font-size: 7pt; line-height: 7.5pt; text-align: center; vertical-align: middle; }
.notes { margin-top: 14pt; }
.notes h2 { break-after: avoid; }
footer { margin-top: 10pt; break-inside: avoid; }
.signatures { display: flex; gap: 16pt; padding: 34pt 0 10pt; }
.signatures > div { flex: 1; padding-top: 3pt; border-top: 0.75pt solid #0c1b2a; }
</style>`,
};
