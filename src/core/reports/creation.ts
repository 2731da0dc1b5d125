import { randomUUID } from 'expo-crypto';

import type { DirectiveReport, ReportSection } from './schema';
import { addSection, addUnremovedItems, getProductName, mapSections } from './sections';
import { formatAircraftName } from '../aircraft/format';
import type { AircraftDirectives, DatasetStatus } from '../api/generated';
import {
  isProductResearched,
  listProductItems,
  PRODUCTS,
  type Product,
} from '../research/products';

const YEAR_PATTERN = /\b20\d\d\b(?![-/])/g;

function createIdentity(now: Date): Pick<DirectiveReport, 'id' | 'createdAt' | 'updatedAt'> {
  return { id: randomUUID(), createdAt: now.toISOString(), updatedAt: now.toISOString() };
}

function createSections(products: readonly Product[]): ReportSection[] {
  return products.reduce(addSection, []).map((section) => ({ ...section, isRequired: true }));
}

export function createEmptyReport(dataset: DatasetStatus, now: Date): DirectiveReport {
  return {
    ...createIdentity(now),
    title: `${now.getFullYear()} directive report`,
    tailNumber: null,
    notes: '',
    totalTimeHr: null,
    aircraft: null,
    baselineIds: null,
    dataset,
    sections: createSections(PRODUCTS),
  };
}

function countInstalled(directives: AircraftDirectives, product: Product): number {
  if (product === 'airframe' || product === 'appliance') return 1;
  const { state, directiveCount } = directives[product];
  if (state === 'not_installed') return directiveCount > 0 ? 1 : 0;
  return Math.max(1, directives.aircraft.engineCount ?? 1);
}

/** A report for single directives: it has the aircraft's header and sections, and no items. */
export function createAircraftOutline(directives: AircraftDirectives, now: Date): DirectiveReport {
  const { id, tailNumber, make, model, serialNumber } = directives.aircraft;
  const products = PRODUCTS.flatMap((product) =>
    Array<Product>(countInstalled(directives, product)).fill(product),
  );
  return {
    ...createEmptyReport(directives.dataset, now),
    tailNumber,
    aircraft: { id, serialNumber },
    baselineIds: directives.items.map((item) => item.id),
    sections: createSections(products).map((section) =>
      section.product === 'airframe'
        ? { ...section, make, model, serialNumber: serialNumber ?? '' }
        : section,
    ),
  };
}

/** Adds the aircraft's directives for the section's product, except those that the user removed. */
export function addResearch(section: ReportSection, directives: AircraftDirectives): ReportSection {
  const { product } = section;
  const { name, source, closestModels, isLocked } = directives[product];
  if (isLocked) return section;

  // The model's most common engine may not be the installed one.
  const isIdentified = isProductResearched(directives, product) && source !== 'typical';
  const listedFor = isIdentified ? (name ?? formatAircraftName(directives.aircraft)) : null;
  const isNamedByUser = getProductName(section) !== (section.listedFor ?? '');
  const takesListedName = (product === 'engine' || product === 'propeller') && !isNamedByUser;
  return {
    ...addUnremovedItems(section, listProductItems(directives, product)),
    listedFor,
    isApproximate: closestModels.length > 0,
    ...(takesListedName && { make: '', model: listedFor ?? '' }),
  };
}

export function createAircraftReport(directives: AircraftDirectives, now: Date): DirectiveReport {
  return mapSections({ ...createAircraftOutline(directives, now), baselineIds: null }, (section) =>
    addResearch(section, directives),
  );
}

/** Advances the year of the inspection. A year far from the report's, as in "Falcon 2000", stays. */
function getDuplicateTitle({ title, createdAt }: DirectiveReport, now: Date): string {
  const createdYear = new Date(createdAt).getFullYear();
  const nextTitle = title.replace(YEAR_PATTERN, (year) =>
    Math.abs(Number(year) - createdYear) > 1
      ? year
      : String(Math.max(Number(year) + 1, now.getFullYear())),
  );
  return nextTitle === title ? `${title} (copy)` : nextTitle;
}

/**
 * Keeps every compliance record. Clears the times, since an old total time would hide overdue items,
 * and the user's own research, which does not cover the directives issued since.
 */
export function duplicateReport(report: DirectiveReport, now: Date): DirectiveReport {
  const title = getDuplicateTitle(report, now);
  return mapSections(
    { ...report, ...createIdentity(now), title, totalTimeHr: null },
    (section) => ({
      ...section,
      timeHr: null,
      isResearchedByUser: false,
    }),
  );
}
