import { normalizeRecord, openRecord } from './compliance';
import type { ComplianceRecord, DirectiveReport, ReportItem, ReportSection } from './schema';
import { addItems, addSection, mapItems, mapSections, type ListedDirective } from './sections';

/** The values of getItemKey for the items that an edit applies to. */
export type ItemKeys = ReadonlySet<string>;

export type ReportDetails = Pick<DirectiveReport, 'title' | 'tailNumber' | 'notes' | 'totalTimeHr'>;

/** Includes the section, because each engine of a twin has its own item for one directive. */
export function getItemKey(sectionId: string, directiveId: string): string {
  return `${sectionId}/${directiveId}`;
}

function isSelected(keys: ItemKeys, section: ReportSection, item: ReportItem): boolean {
  return keys.has(getItemKey(section.id, item.directive.id));
}

export function findItemKeys(
  { sections }: DirectiveReport,
  predicate: (item: ReportItem) => boolean,
): ItemKeys {
  return new Set(
    sections.flatMap(({ id, items }) =>
      items.filter(predicate).map(({ directive }) => getItemKey(id, directive.id)),
    ),
  );
}

/** Under another aircraft's tail number, the lists and serial labels no longer count as researched. */
export function updateDetails(
  report: DirectiveReport,
  details: ReportDetails,
  isSameAircraft: boolean,
): DirectiveReport {
  if (isSameAircraft) return { ...report, ...details };
  return mapSections({ ...report, ...details, aircraft: null }, (section) => ({
    ...section,
    serialNumber: '',
    listedFor: null,
    isResearchedByUser: false,
    items: section.items.map((item) => ({ ...item, serialMatch: null })),
  }));
}

/** A serial range was compared with the registry's serial number, and says nothing about another. */
export function invalidateSerialMatches(report: DirectiveReport): DirectiveReport {
  return mapItems(report, (item, { serialNumber }) => {
    const dependsOnSerial = item.serialMatch === 'in_range' || item.serialMatch === 'out_of_range';
    return dependsOnSerial && serialNumber !== report.aircraft?.serialNumber
      ? { ...item, serialMatch: 'unknown' }
      : item;
  });
}

export function updateSection(
  report: DirectiveReport,
  sectionId: string,
  changes: Partial<ReportSection>,
): DirectiveReport {
  return invalidateSerialMatches(
    mapSections(report, (section) =>
      section.id === sectionId ? { ...section, ...changes } : section,
    ),
  );
}

/** Adds `directive` to every section of its product. */
export function addDirective(report: DirectiveReport, directive: ListedDirective): DirectiveReport {
  const product =
    directive.product ?? (directive.kind === 'aircraft' ? 'airframe' : directive.kind);
  const hasSection = report.sections.some((section) => section.product === product);
  const sections = hasSection ? report.sections : addSection(report.sections, product);
  return invalidateSerialMatches(
    mapSections({ ...report, sections }, (section) =>
      section.product === product ? addItems(section, [directive]) : section,
    ),
  );
}

export function updateCompliance(
  report: DirectiveReport,
  keys: ItemKeys,
  changes: Partial<ComplianceRecord>,
): DirectiveReport {
  return mapItems(report, (item, section) =>
    isSelected(keys, section, item)
      ? { ...item, compliance: normalizeRecord({ ...item.compliance, ...changes }) }
      : item,
  );
}

/** Counts the records in which updateCompliance would replace or clear a value that the user set. */
export function countOverwrittenRecords(
  { sections }: DirectiveReport,
  keys: ItemKeys,
  changes: Partial<ComplianceRecord>,
): number {
  const fieldNames = Object.keys(openRecord) as (keyof ComplianceRecord)[];
  return sections
    .flatMap((section) => section.items.filter((item) => isSelected(keys, section, item)))
    .filter(({ compliance: record }) => {
      const nextRecord = normalizeRecord({ ...record, ...changes });
      return fieldNames.some(
        (name) => record[name] !== openRecord[name] && record[name] !== nextRecord[name],
      );
    }).length;
}

export function removeItems(report: DirectiveReport, keys: ItemKeys): DirectiveReport {
  return mapSections(report, (section) => {
    const removedItems = section.items.filter((item) => isSelected(keys, section, item));
    return {
      ...section,
      items: section.items.filter((item) => !isSelected(keys, section, item)),
      removedDirectives: [
        ...section.removedDirectives,
        ...removedItems.map(({ directive: { id, number } }) => ({ id, number })),
      ],
    };
  });
}

function moveTowardStart<Element>(
  elements: Element[],
  isMoved: (element: Element) => boolean,
): Element[] {
  const result: Element[] = [];
  for (const element of elements) {
    const previous = result.at(-1);
    const swapsWithPrevious = isMoved(element) && previous !== undefined && !isMoved(previous);
    result.splice(swapsWithPrevious ? -1 : result.length, 0, element);
  }
  return result;
}

/** Moves each item by one position within its section. */
export function moveItems(
  report: DirectiveReport,
  keys: ItemKeys,
  direction: 'up' | 'down',
): DirectiveReport {
  return mapSections(report, (section) => {
    const isMoved = (item: ReportItem): boolean => isSelected(keys, section, item);
    const items =
      direction === 'up'
        ? moveTowardStart(section.items, isMoved)
        : moveTowardStart([...section.items].reverse(), isMoved).reverse();
    return { ...section, items };
  });
}
