import { describeStatus } from '../directives/labels';
import { formatDate, joinFacts } from '../format';
import {
  describeNextDue,
  formatHours,
  getItemState,
  openRecord,
  type DueReference,
} from './compliance';
import { html, type Markup } from './markup';
import type { ComplianceRecord, DirectiveReport, ReportItem, ReportSection } from './schema';
import {
  describeProduct,
  describeResearch,
  getSectionTitle,
  isResearched,
  NOT_RESEARCHED_LABEL,
} from './sections';

const COLUMN_TITLES = [
  'AD, amendment and effective date',
  'Subject',
  'Status and method of compliance',
  'Date and aircraft hours',
  'One-time or recurring',
  'Next due',
  'Signature, certificate type and number',
];

/** A table with fewer items than this is kept on one page. */
const MIN_SPLIT_ITEM_COUNT = 3;

const serialNotes = {
  all_serials: null,
  in_range: null,
  out_of_range: 'Serial appears outside the range',
  unknown: 'Check serial',
};

function renderChoice(label: string, isChecked: boolean): Markup {
  return html`<span class="choice"><b>${isChecked && 'X'}</b>${label}</span>`;
}

function renderComplianceCells(record: ComplianceRecord, reference: DueReference): Markup {
  const { status, reason, method, date, aircraftTimeHr, recurrence } = record;
  return html`
    <td>
      ${renderChoice('Complied', status === 'complied')}${renderChoice('Not applicable', status === 'not_applicable')}
      <p class="entry">${reason || method}</p>
    </td>
    <td>
      ${date && formatDate(date)}<br />${aircraftTimeHr !== null && formatHours(aircraftTimeHr)}
    </td>
    <td>
      ${renderChoice('One-time', recurrence === 'one_time')}
      ${renderChoice('Recurring', recurrence === 'recurring')}
    </td>
    <td>
      ${getItemState(record, reference) === 'overdue' && html`<p class="alert">OVERDUE</p>`}
      ${describeNextDue(record)}
    </td>
    <td></td>
  `;
}

function renderItem(
  { directive, serialMatch, compliance }: ReportItem,
  reference: DueReference,
): Markup {
  const { number, amendment, effectiveDate, subject, status, supersededBy } = directive;
  const notes = joinFacts(
    compliance.status === 'open' && 'Open when printed',
    status === 'current' ? supersededBy && `See also ${supersededBy}` : describeStatus(directive),
    directive.isEmergency && 'Emergency',
    directive.isRecurring && 'Text calls for repeated action',
    serialMatch && serialNotes[serialMatch],
  );
  return html`<tr>
    <td>
      <span class="identifier">${number}</span>
      ${amendment && html`<small>Amdt. ${amendment}</small>`}
      ${effectiveDate && html`<small>Effective ${formatDate(effectiveDate)}</small>`}
    </td>
    <td>${subject}<small>${notes}</small></td>
    ${renderComplianceCells(compliance, reference)}
  </tr>`;
}

/** The table of one product. It ends with a blank row for a directive added by hand. */
export function renderSection(
  report: DirectiveReport,
  section: ReportSection,
  reference: DueReference,
): Markup {
  return html`<table class="${section.items.length < MIN_SPLIT_ITEM_COUNT && 'short'}">
    <thead>
      <tr>
        <th class="product">
          <h2>
            ${getSectionTitle(report, section)}
            <span>${joinFacts(report.tailNumber, describeProduct(section))}</span>
          </h2>
          ${!isResearched(section) && html`<span class="alert">${NOT_RESEARCHED_LABEL}.</span>`}
          ${describeResearch(section)}
        </th>
      </tr>
      <tr>
        ${COLUMN_TITLES.map((title) => html`<th>${title}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${section.items.map((item) => renderItem(item, reference))}
      <tr>
        <td></td>
        <td></td>
        ${renderComplianceCells(openRecord, reference)}
      </tr>
    </tbody>
  </table>`;
}
