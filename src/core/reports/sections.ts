import type { DirectiveSummary } from '../api/generated';
import { formatCount, formatDate, joinFacts } from '../format';
import { formatHours, openRecord } from './compliance';
import type { DirectiveReport, ReportItem, ReportSection } from './schema';
import { segmentNames } from '../research/messages';
import { PRODUCTS, type Product } from '../research/products';

/** From an aircraft's list a directive also has its product and its serial label. */
export type ListedDirective = DirectiveSummary & {
  product?: Product;
  serialMatch?: ReportItem['serialMatch'];
};

export const NOT_RESEARCHED_LABEL = 'Not researched';

/** Inserts an empty section after the others of `product`. */
export function addSection(sections: ReportSection[], product: Product): ReportSection[] {
  const position = sections.filter((section) => section.product === product).length + 1;
  const section: ReportSection = {
    id: `${product}-${position}`,
    product,
    make: '',
    model: '',
    serialNumber: '',
    timeHr: null,
    listedFor: null,
    isApproximate: false,
    isResearchedByUser: false,
    isRequired: false,
    items: [],
    removedDirectives: [],
  };
  return PRODUCTS.flatMap((nextProduct) =>
    [...sections, section].filter((other) => other.product === nextProduct),
  );
}

/** Appends, as open items, the directives that `section` does not contain. */
export function addItems(section: ReportSection, directives: ListedDirective[]): ReportSection {
  const itemsById = new Map(section.items.map((item) => [item.directive.id, item]));
  for (const { product: _product, serialMatch = null, ...directive } of directives) {
    if (itemsById.has(directive.id)) continue;
    itemsById.set(directive.id, {
      directive,
      applicability: null,
      serialMatch,
      compliance: openRecord,
    });
  }
  return {
    ...section,
    items: [...itemsById.values()],
    removedDirectives: section.removedDirectives.filter(({ id }) => !itemsById.has(id)),
  };
}

/** Like addItems, but skips the directives that the user removed from `section`. */
export function addUnremovedItems(
  section: ReportSection,
  directives: ListedDirective[],
): ReportSection {
  const removedIds = new Set(section.removedDirectives.map(({ id }) => id));
  return addItems(
    section,
    directives.filter(({ id }) => !removedIds.has(id)),
  );
}

export function mapSections(
  report: DirectiveReport,
  mapSection: (section: ReportSection) => ReportSection,
): DirectiveReport {
  return { ...report, sections: report.sections.map(mapSection) };
}

export function mapItems(
  report: DirectiveReport,
  mapItem: (item: ReportItem, section: ReportSection) => ReportItem,
): DirectiveReport {
  return mapSections(report, (section) => ({
    ...section,
    items: section.items.map((item) => mapItem(item, section)),
  }));
}

export function listItems({ sections }: DirectiveReport): ReportItem[] {
  return sections.flatMap(({ items }) => items);
}

export function containsDirective(report: DirectiveReport, directiveId: string): boolean {
  return report.sections.some(({ items }) =>
    items.some(({ directive }) => directive.id === directiveId),
  );
}

export function isResearched({ listedFor, isResearchedByUser }: ReportSection): boolean {
  return listedFor !== null || isResearchedByUser;
}

/** Only the last section of a product is removable, which keeps section ids unique. */
export function isRemovable({ sections }: DirectiveReport, section: ReportSection): boolean {
  const siblings = sections.filter(({ product }) => product === section.product);
  return !section.isRequired && siblings.at(-1)?.id === section.id;
}

/** "Engine", or "Engine 2" where there are several. */
export function getSectionTitle(
  { sections }: DirectiveReport,
  { id, product }: ReportSection,
): string {
  const siblingIds = sections
    .filter((section) => section.product === product)
    .map((section) => section.id);
  return siblingIds.length > 1
    ? `${segmentNames[product]} ${siblingIds.indexOf(id) + 1}`
    : segmentNames[product];
}

/** "Not researched: Propeller, Appliances", or null if every section is researched. */
export function describeUnresearchedSections(report: DirectiveReport): string | null {
  const titles = report.sections
    .filter((section) => !isResearched(section))
    .map((section) => getSectionTitle(report, section));
  return titles.length > 0 ? `${NOT_RESEARCHED_LABEL}: ${titles.join(', ')}` : null;
}

export function getProductName({ make, model }: ReportSection): string {
  return `${make} ${model}`.trim();
}

export function getAirframe({ sections }: DirectiveReport): ReportSection | undefined {
  return sections.find(({ product }) => product === 'airframe');
}

export function describeProduct(section: ReportSection): string {
  const { serialNumber, timeHr } = section;
  return joinFacts(
    getProductName(section),
    serialNumber && `S/N ${serialNumber}`,
    timeHr !== null && formatHours(timeHr),
  );
}

/** Says how complete the section's list is. It never says that no directives apply. */
export function describeResearch(section: ReportSection): string {
  const { listedFor, items, removedDirectives } = section;
  if (listedFor === null) {
    return section.isResearchedByUser
      ? 'Researched by the preparer. Tailscope doesn’t check it for new directives.'
      : 'Directives may apply that aren’t listed here.';
  }
  const source = section.isApproximate
    ? `Listed for the closest models, as no directive names ${listedFor}`
    : `Listed for ${listedFor}`;
  if (removedDirectives.length > 0) {
    const numbers = removedDirectives.map(({ number }) => number).join(', ');
    return `${source}, with ${formatCount(removedDirectives.length, 'directive')} removed: ${numbers}.`;
  }
  return items.length > 0
    ? `${source}.`
    : `No match for ${listedFor}. Directives may apply under another name.`;
}

/** "Effective Jun 17, 2011 · Amdt. 39-16690". */
export function describeRevision({ effectiveDate, amendment }: ReportItem['directive']): string {
  return joinFacts(
    effectiveDate ? `Effective ${formatDate(effectiveDate)}` : 'No effective date on record',
    amendment && `Amdt.\u00a0${amendment}`,
  );
}
