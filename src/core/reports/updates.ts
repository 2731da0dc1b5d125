import { addResearch } from './creation';
import type { DirectiveReport, ReportItem, ReportSection } from './schema';
import { addItems, listItems } from './sections';
import type {
  AircraftDirectives,
  DirectiveLookup,
  DirectiveLookupItem,
  DirectiveSummary,
} from '../api/generated';

/** The server's present data for a report. `research` is null unless the aircraft's list loaded. */
export type CurrentData = { lookup: DirectiveLookup; research: AircraftDirectives | null };

export type ReportUpdates = {
  /** The present version of each directive that differs from its snapshot. */
  changed: DirectiveSummary[];
  /** Successors, and directives newly listed for the aircraft. */
  added: DirectiveSummary[];
  /** Snapshots that the server's data no longer has, and that therefore cannot be checked. */
  missingIds: string[];
};

/** The share of a stored report that applicability texts may take, in characters. */
const APPLICABILITY_BUDGET = 900_000;
export const TRUNCATION_NOTICE = '… [Shortened. Open the directive for the rest.]';

function indexLookup({ items }: DirectiveLookup): Map<string, DirectiveLookupItem> {
  return new Map(items.map((item) => [item.directive.id, item]));
}

function listUnique(directives: DirectiveSummary[]): DirectiveSummary[] {
  return [...new Map(directives.map((directive) => [directive.id, directive])).values()];
}

export function listDirectiveIds(report: DirectiveReport): string[] {
  return [...new Set(listItems(report).map(({ directive }) => directive.id))].sort();
}

/** Copies the applicability text into each snapshot that is unchanged, for use offline. */
export function addApplicability(
  report: DirectiveReport,
  lookup: DirectiveLookup,
): DirectiveReport {
  const currentById = indexLookup(lookup);
  const maxLength = Math.floor(APPLICABILITY_BUDGET / listItems(report).length);

  function fillItem(item: ReportItem): ReportItem {
    const current = currentById.get(item.directive.id);
    if (!current?.applicability || current.directive.contentHash !== item.directive.contentHash)
      return item;
    const text = current.applicability;
    return {
      ...item,
      applicability: text.length > maxLength ? text.slice(0, maxLength) + TRUNCATION_NOTICE : text,
    };
  }

  return {
    ...report,
    sections: report.sections.map((section) => ({
      ...section,
      items: section.items.map(fillItem),
    })),
  };
}

function refreshSection(section: ReportSection, { lookup, research }: CurrentData): ReportSection {
  const currentById = indexLookup(lookup);
  const serialMatchById = new Map(research?.items.map(({ id, serialMatch }) => [id, serialMatch]));
  const removedIds = new Set(section.removedDirectives.map(({ id }) => id));
  const successors = section.items
    .flatMap(({ directive }) => currentById.get(directive.id)?.successors ?? [])
    .filter(({ id }) => !removedIds.has(id));
  const items = section.items.map((item) => {
    const directive = currentById.get(item.directive.id)?.directive;
    if (!directive || directive.contentHash === item.directive.contentHash) return item;
    return {
      ...item,
      directive,
      applicability: null,
      serialMatch: serialMatchById.get(directive.id) ?? null,
    };
  });
  const refreshedSection = { ...section, items };
  return addItems(
    research ? addResearch(refreshedSection, research) : refreshedSection,
    successors,
  );
}

export function findUpdates(report: DirectiveReport, current: CurrentData): ReportUpdates {
  const currentById = indexLookup(current.lookup);
  const changed = listItems(report).flatMap(({ directive: snapshot }) => {
    const directive = currentById.get(snapshot.id)?.directive;
    return directive && directive.contentHash !== snapshot.contentHash ? [directive] : [];
  });
  // refreshSection appends new items after the existing ones.
  const addedItems = report.sections.flatMap((section) =>
    refreshSection(section, current).items.slice(section.items.length),
  );
  return {
    changed: listUnique(changed),
    added: listUnique(addedItems.map(({ directive }) => directive)),
    missingIds: listDirectiveIds(report).filter((id) => !currentById.has(id)),
  };
}

/** Refreshes the snapshots and appends new directives as open. No compliance record changes. */
export function acceptUpdates(report: DirectiveReport, current: CurrentData): DirectiveReport {
  const { lookup, research } = current;
  const hasCompleteList =
    report.aircraft === null || (research !== null && !research.engine.isLocked);
  const isFullyChecked = findUpdates(report, current).missingIds.length === 0 && hasCompleteList;
  const refreshedReport = {
    ...report,
    dataset: isFullyChecked ? (research ?? lookup).dataset : report.dataset,
    sections: report.sections.map((section) => refreshSection(section, current)),
  };
  return addApplicability(refreshedReport, lookup);
}

/** Applies what needs no review: the applicability texts and, if nothing changed, the data date. */
export function refreshReport(report: DirectiveReport, current: CurrentData): DirectiveReport {
  const { changed, added } = findUpdates(report, current);
  return changed.length + added.length === 0
    ? acceptUpdates(report, current)
    : addApplicability(report, current.lookup);
}
