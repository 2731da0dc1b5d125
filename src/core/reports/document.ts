import { describeDataset, getDatasetWarning } from '../datasets';
import { APP_DISCLAIMER, DIRECTIVE_DISCLAIMER } from '../disclaimer';
import { formatDate, joinFacts } from '../format';
import { countItemStates, formatHours, needsTotalTime } from './compliance';
import { getReportDataset } from './dataset';
import { documentStyle } from './documentStyle';
import { renderSection } from './documentTable';
import { html, type Markup } from './markup';
import type { DirectiveReport } from './schema';
import { describeUnresearchedSections, getAirframe, getProductName, listItems } from './sections';
import type { ReportUpdates } from './updates';
import type { PdfDocument } from '../services/pdf';

type Warning = { title: string; message: string };

const SIGNATURE_LABELS = ['Signature', 'Printed name', 'Certificate type and number', 'Date'];
const MAX_FILE_TITLE_LENGTH = 60;

function renderHeader(report: DirectiveReport, today: string): Markup {
  const airframe = getAirframe(report);
  const fields = {
    'Tail number': report.tailNumber,
    'Make and model': airframe && getProductName(airframe),
    'Serial number': airframe?.serialNumber,
    'Total time': report.totalTimeHr !== null && formatHours(report.totalTimeHr),
    Source: describeDataset(report.dataset),
    Generated: formatDate(today),
  };
  return html`<header>
    <p>Airworthiness directive compliance record · 14 CFR 91.417(a)(2)(v)</p>
    <h1>${report.title}</h1>
    <div class="fields">
      ${Object.entries(fields).map(
        ([label, value]) =>
          html`<div>
            <p class="label">${label}</p>
            ${value}
          </div>`,
      )}
    </div>
  </header>`;
}

function listUpdateWarnings(report: DirectiveReport, updates: ReportUpdates): Warning[] {
  const joinNumbers = (directives: { number: string }[]): string =>
    [...new Set(directives.map(({ number }) => number))].join(', ');
  const missingDirectives = listItems(report)
    .map(({ directive }) => directive)
    .filter(({ id }) => updates.missingIds.includes(id));
  return [
    { title: 'New directives not in this report', message: joinNumbers(updates.added) },
    { title: 'Updated since saved', message: joinNumbers(updates.changed) },
    { title: 'Equipment changed since saved', message: updates.equipmentChanges.join(' ') },
    { title: 'Not in current data', message: joinNumbers(missingDirectives) },
  ].filter(({ message }) => message !== '');
}

function listWarnings(report: DirectiveReport, today: string): Warning[] {
  const unresearchedText = describeUnresearchedSections(report);
  return [
    getDatasetWarning(getReportDataset(report, today)),
    unresearchedText
      ? {
          title: 'Partial report',
          message: `${unresearchedText}.`,
        }
      : null,
    needsTotalTime(report)
      ? { title: 'No total time', message: 'Items that are due by hours were not checked.' }
      : null,
  ].filter((warning) => warning !== null);
}

/** It can fall on a page of its own, so it repeats what is being signed. */
function renderFooter(report: DirectiveReport, today: string): Markup {
  const counts = countItemStates(report, today);
  const summary = `${counts.complied} complied, ${counts.not_applicable} not applicable, ${counts.open} open, ${counts.overdue} overdue.`;
  return html`<footer>
    <p><b>${joinFacts(report.title, report.tailNumber, describeDataset(report.dataset))}</b></p>
    <p>When printed: ${summary}</p>
    <p class="alert">${describeUnresearchedSections(report)}</p>
    <div class="signatures">
      ${SIGNATURE_LABELS.map((label) => html`<div class="label">${label}</div>`)}
    </div>
    <p><b>${DIRECTIVE_DISCLAIMER}.</b></p>
    <small>${APP_DISCLAIMER}</small>
  </footer>`;
}

/** Such as "N12345-2027-annual-inspection-2027-01-09.pdf". ASCII, which every share target accepts. */
function getFileName({ tailNumber, title }: DirectiveReport, today: string): string {
  const unaccentedTitle = title
    .slice(0, MAX_FILE_TITLE_LENGTH)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
  const words = unaccentedTitle.match(/[a-z\d]+/gi) ?? ['report'];
  return `${[tailNumber, ...words.filter((word) => word !== tailNumber), today].filter(Boolean).join('-')}.pdf`;
}

/** `updates` is the result of the check against the server, if one has finished. */
export function createReportDocument(
  report: DirectiveReport,
  today: string,
  updates?: ReportUpdates,
): PdfDocument {
  const warnings = [
    ...listWarnings(report, today),
    ...(updates ? listUpdateWarnings(report, updates) : []),
  ];
  const reference = { today, totalTimeHr: report.totalTimeHr };
  const markup = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${report.title}</title>
        ${documentStyle}
      </head>
      <body>
        ${renderHeader(report, today)}
        ${warnings.map(({ title, message }) => html`<p class="warning"><b>${title}.</b> ${message}</p>`)}
        ${report.sections.map((section) => renderSection(report, section, reference))}
        ${
          report.notes &&
          html`<div class="notes">
            <h2>Notes</h2>
            <p class="entry">${report.notes}</p>
          </div>`
        }
        ${renderFooter(report, today)}
      </body>
    </html>`;
  return { html: markup.source, fileName: getFileName(report, today) };
}
