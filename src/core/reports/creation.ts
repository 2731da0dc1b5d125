import { randomUUID } from 'expo-crypto';

import type { DirectiveReport, ReportSection } from './schema';
import { addItems, addSection, getProductName } from './sections';
import { formatAircraftName } from '../aircraft/format';
import type { AircraftDirectives, DatasetStatus } from '../api/generated';
import {
  isProductResearched,
  listProductItems,
  PRODUCTS,
  type Product,
} from '../research/products';

const YEAR_PATTERN = /\b20\d\d\b(?![-/])/;

function createIdentity(now: Date): Pick<DirectiveReport, 'id' | 'createdAt' | 'updatedAt'> {
  return { id: randomUUID(), createdAt: now.toISOString(), updatedAt: now.toISOString() };
}

export function createEmptyReport(dataset: DatasetStatus, now: Date): DirectiveReport {
  return {
    ...createIdentity(now),
    title: `${now.getFullYear()} directive report`,
    tailNumber: null,
    notes: '',
    totalTimeHr: null,
    aircraft: null,
    dataset,
    sections: PRODUCTS.reduce(addSection, []),
  };
}

function countInstalled(directives: AircraftDirectives, product: Product): number {
  if (product === 'airframe' || product === 'appliance') return 1;
  const { state, directiveCount } = directives[product];
  if (state === 'not_installed') return directiveCount > 0 ? 1 : 0;
  return Math.max(1, directives.aircraft.engineCount ?? 1);
}

/** A report with the aircraft's header and sections, and no items. */
export function createAircraftOutline(directives: AircraftDirectives, now: Date): DirectiveReport {
  const { tailNumber, make, model, serialNumber } = directives.aircraft;
  const sections = PRODUCTS.flatMap((product) =>
    Array<Product>(countInstalled(directives, product)).fill(product),
  )
    .reduce(addSection, [])
    .map((section) =>
      section.product === 'airframe'
        ? { ...section, make, model, serialNumber: serialNumber ?? '' }
        : section,
    );
  return { ...createEmptyReport(directives.dataset, now), tailNumber, sections };
}

/** Adds the aircraft's directives for the section's product, except those that the user removed. */
export function addResearch(section: ReportSection, directives: AircraftDirectives): ReportSection {
  const { product } = section;
  const removedIds = new Set(section.removedDirectives.map(({ id }) => id));
  const filledSection = addItems(
    section,
    listProductItems(directives, product).filter(({ id }) => !removedIds.has(id)),
  );
  if (!isProductResearched(directives, product)) return filledSection;

  const listedFor = directives[product].name ?? formatAircraftName(directives.aircraft);
  const isNamedByUser = getProductName(section) !== (section.listedFor ?? '');
  const takesListedName = (product === 'engine' || product === 'propeller') && !isNamedByUser;
  return { ...filledSection, listedFor, ...(takesListedName && { make: '', model: listedFor }) };
}

export function createAircraftReport(directives: AircraftDirectives, now: Date): DirectiveReport {
  const outline = createAircraftOutline(directives, now);
  const { id, serialNumber } = directives.aircraft;
  return {
    ...outline,
    aircraft: { id, serialNumber },
    sections: outline.sections.map((section) => addResearch(section, directives)),
  };
}

/** Keeps every compliance record. Clears the total time, since an old one would hide overdue items. */
export function duplicateReport(report: DirectiveReport, now: Date): DirectiveReport {
  const title = YEAR_PATTERN.test(report.title)
    ? report.title.replace(YEAR_PATTERN, (year) =>
        String(Math.max(Number(year) + 1, now.getFullYear())),
      )
    : `${report.title} (copy)`;
  return {
    ...report,
    ...createIdentity(now),
    title,
    totalTimeHr: null,
    sections: report.sections.map((section) => ({ ...section, timeHr: null })),
  };
}
