import type {
  AircraftDirectives,
  DirectiveLookup,
  DirectiveLookupItem,
  DirectiveSummary,
} from '../api/generated';
import { deduplicateById } from '../collections';
import { addResearch } from './creation';
import { invalidateSerialMatches } from './editing';
import type { DirectiveReport, ReportSection } from './schema';
import { addUnremovedItems, getSectionTitle, listItems, mapItems, mapSections } from './sections';
import { listProductItems, PRODUCTS } from '../research/products';

/** The server's present data for a report. `research` is null unless the aircraft's list loaded. */
export type CurrentData = { lookup: DirectiveLookup; research: AircraftDirectives | null };

export type ReportUpdates = {
  /** The present version of each directive that differs from its snapshot. */
  changed: DirectiveSummary[];
  /** Successors, and directives newly listed for the aircraft. */
  added: DirectiveSummary[];
  /** One sentence for each section whose list is for equipment that is no longer chosen. */
  equipmentChanges: string[];
  /** Snapshots that the server's data no longer has, and that therefore cannot be checked. */
  missingIds: string[];
};

function indexLookup({ items }: DirectiveLookup): Map<string, DirectiveLookupItem> {
  return new Map(items.map((item) => [item.directive.id, item]));
}

export function listDirectiveIds(report: DirectiveReport): string[] {
  return [...new Set(listItems(report).map(({ directive }) => directive.id))].sort();
}

/** Copies the applicability text into each snapshot that is unchanged, for use offline. */
function addApplicability(report: DirectiveReport, lookup: DirectiveLookup): DirectiveReport {
  const currentById = indexLookup(lookup);
  return mapItems(report, (item) => {
    const current = currentById.get(item.directive.id);
    return current?.applicability && current.directive.contentHash === item.directive.contentHash
      ? { ...item, applicability: current.applicability }
      : item;
  });
}

function addListedItems(
  section: ReportSection,
  research: AircraftDirectives | null,
  baselineIds: DirectiveReport['baselineIds'],
): ReportSection {
  if (research === null) return section;
  if (baselineIds === null) return addResearch(section, research);
  return addUnremovedItems(
    section,
    listProductItems(research, section.product).filter(({ id }) => !baselineIds.includes(id)),
  );
}

/** Appends new items after the existing ones. */
function refreshSection(
  { baselineIds }: DirectiveReport,
  section: ReportSection,
  { lookup, research }: CurrentData,
): ReportSection {
  const currentById = indexLookup(lookup);
  const serialMatchById = new Map(research?.items.map(({ id, serialMatch }) => [id, serialMatch]));
  const successors = section.items.flatMap(
    ({ directive }) => currentById.get(directive.id)?.successors ?? [],
  );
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
  return addUnremovedItems(
    addListedItems({ ...section, items }, research, baselineIds),
    successors,
  );
}

export function findUpdates(report: DirectiveReport, current: CurrentData): ReportUpdates {
  const currentById = indexLookup(current.lookup);
  const changed = listItems(report).flatMap(({ directive: snapshot }) => {
    const directive = currentById.get(snapshot.id)?.directive;
    return directive && directive.contentHash !== snapshot.contentHash ? [directive] : [];
  });
  const added: DirectiveSummary[] = [];
  const equipmentChanges: string[] = [];
  for (const section of report.sections) {
    const { items, listedFor } = refreshSection(report, section, current);
    added.push(...items.slice(section.items.length).map(({ directive }) => directive));
    if (section.listedFor !== null && section.listedFor !== listedFor) {
      equipmentChanges.push(
        `${getSectionTitle(report, section)}: was ${section.listedFor}, now ${listedFor ?? 'not chosen'}.`,
      );
    }
  }
  return {
    changed: deduplicateById(changed),
    added: deduplicateById(added),
    equipmentChanges,
    missingIds: listDirectiveIds(report).filter((id) => !currentById.has(id)),
  };
}

export function needsReview({ changed, added, equipmentChanges }: ReportUpdates): boolean {
  return changed.length + added.length + equipmentChanges.length > 0;
}

export function hasLockedProduct(research: AircraftDirectives): boolean {
  return PRODUCTS.some((product) => research[product].isLocked);
}

/** Tells whether `current` covers every item and the aircraft's whole list, from one import. */
function isCompleteCheck(report: DirectiveReport, { lookup, research }: CurrentData): boolean {
  const currentById = indexLookup(lookup);
  return (
    research !== null &&
    !hasLockedProduct(research) &&
    research.dataset.sourceDate === lookup.dataset.sourceDate &&
    listItems(report).every(({ directive }) => currentById.has(directive.id))
  );
}

/** Refreshes the snapshots and appends new directives as open. No compliance record changes. */
export function acceptUpdates(report: DirectiveReport, current: CurrentData): DirectiveReport {
  const dataset = isCompleteCheck(report, current) ? current.lookup.dataset : report.dataset;
  const refreshedReport = mapSections({ ...report, dataset }, (section) =>
    refreshSection(report, section, current),
  );
  return addApplicability(invalidateSerialMatches(refreshedReport), current.lookup);
}

/** Applies what needs no review: the applicability texts and, if nothing changed, the data date. */
export function refreshReport(report: DirectiveReport, current: CurrentData): DirectiveReport {
  return needsReview(findUpdates(report, current))
    ? addApplicability(report, current.lookup)
    : acceptUpdates(report, current);
}
