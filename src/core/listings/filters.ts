import { z } from 'zod';

import type { ListingFacet, ListListingsParams } from '../api/generated';
import { allowBlank, type TextSchema } from '../fieldSchemas';
import { createPriceSchema, yearSchema } from './form';
import { formatPrice } from './format';

export type ListingSort = NonNullable<ListListingsParams['sort']>;

export const sortLabels: Record<ListingSort, string> = {
  newest: 'Newest first',
  price_ascending: 'Lowest price first',
  price_descending: 'Highest price first',
};

/** The route parameters of the Classifieds tab. */
export type ListingFilters = {
  make?: string;
  model?: string;
  minPriceUsd?: string;
  maxPriceUsd?: string;
  minYear?: string;
  maxYear?: string;
};

const priceSchema = createPriceSchema(0);

export const rangeFilters = [
  {
    title: 'Price',
    min: { name: 'minPriceUsd', label: 'Lowest price' },
    max: { name: 'maxPriceUsd', label: 'Highest price' },
    schema: priceSchema,
    formatValue: formatPrice,
  },
  {
    title: 'Year',
    min: { name: 'minYear', label: 'From year' },
    max: { name: 'maxYear', label: 'To year' },
    schema: yearSchema,
    formatValue: String,
  },
] as const;
export type RangeFilter = (typeof rangeFilters)[number];

/** A limit that is not valid, which only a deep link can supply, is ignored. */
export function parseFilters(filters: ListingFilters): ListListingsParams {
  return {
    make: filters.make,
    model: filters.model,
    minPriceUsd: priceSchema.safeParse(filters.minPriceUsd).data,
    maxPriceUsd: priceSchema.safeParse(filters.maxPriceUsd).data,
    minYear: yearSchema.safeParse(filters.minYear).data,
    maxYear: yearSchema.safeParse(filters.maxYear).data,
  };
}

type Range<Limit> = { min: Limit; max: Limit };

/** Either limit may be blank. Limits typed in reverse order are swapped. */
export function createRangeSchema(
  limitSchema: TextSchema<number>,
): z.ZodType<Range<number | null>, Range<string>> {
  return z
    .object({ min: allowBlank(limitSchema), max: allowBlank(limitSchema) })
    .transform(({ min, max }) =>
      min !== null && max !== null && min > max ? { min: max, max: min } : { min, max },
    );
}

/** Returns null if `params` has neither limit of `filter`. */
export function describeRange(filter: RangeFilter, params: ListListingsParams): string | null {
  const [min, max] = [params[filter.min.name], params[filter.max.name]].map((limit) =>
    typeof limit === 'number' ? filter.formatValue(limit) : null,
  );
  if (min && max) return min === max ? min : `${min}–${max}`;
  if (min) return `From ${min}`;
  return max ? `Up to ${max}` : null;
}

function getFacetName({ make, model, marketingName }: ListingFacet): string {
  return [make, model, marketingName].filter(Boolean).join(' ');
}

export function describeFacet(facet: ListingFacet): string {
  return facet.isFamily ? `${getFacetName(facet)}, all variants` : getFacetName(facet);
}

function normalizeName(text: string): string {
  return text.toLowerCase().replace(/[\s'’-]/g, '');
}

/** Returns all of `facets` without a make. */
export function filterFacetsByMake(facets: ListingFacet[], make?: string): ListingFacet[] {
  return make
    ? facets.filter((facet) => normalizeName(facet.make) === normalizeName(make))
    : facets;
}

/** Each word is part of the facet's name, or extends its make as "Beechcraft" extends "Beech". */
export function searchFacets(facets: ListingFacet[], searchText: string): ListingFacet[] {
  const words = searchText.split(/\s+/).map(normalizeName);
  return facets.filter((facet) => {
    const name = normalizeName(getFacetName(facet));
    const make = normalizeName(facet.make);
    return words.every(
      (word) => name.includes(word) || (word.startsWith(make) && !/\d/.test(word)),
    );
  });
}
