import type { AircraftDirective, AircraftDirectives } from '@/core/api/generated';

import { isProductResearched, listProductItems, type Product } from './products';

export type DirectiveFilter = {
  text: string;
  isRecurringOnly: boolean;
  isSerialCheckOnly: boolean;
};

export const emptyFilter: DirectiveFilter = {
  text: '',
  isRecurringOnly: false,
  isSerialCheckOnly: false,
};

export type ListEntry =
  | { type: 'header'; key: string; title: string; count: number }
  | {
      type: 'directive';
      key: string;
      directive: AircraftDirective;
      isFirst: boolean;
      isLast: boolean;
    };

function removePunctuation(text: string): string {
  return text.toLowerCase().replace(/[^a-z0-9\s]/g, '');
}

function matchesFilter(directive: AircraftDirective, filter: DirectiveFilter): boolean {
  if (filter.isRecurringOnly && !directive.isRecurring) return false;
  if (filter.isSerialCheckOnly && directive.serialMatch !== 'unknown') return false;
  const searchableText = removePunctuation(`AD${directive.number} ${directive.subject}`);
  return removePunctuation(filter.text)
    .split(/\s+/)
    .every((word) => searchableText.includes(word));
}

function getSectionTitle(directives: AircraftDirectives, directive: AircraftDirective): string {
  const { product, matchBasis, serialMatch } = directive;
  if (serialMatch === 'out_of_range') return 'Serial appears outside the range';
  if (matchBasis === 'category') return 'For the equipment you chose';
  if (matchBasis === 'make') return 'No model list, so read the text';
  if (matchBasis === 'text') return 'Also check: named in the text';
  if (matchBasis === 'series') return 'Also check: same engine series';
  if (product === 'appliance') return 'Listed for this aircraft or engine';
  if (product === 'airframe') return 'Check for this aircraft';
  return isProductResearched(directives, product)
    ? `Check for this ${product}`
    : 'Listed for this aircraft';
}

/** Flattens one product's sections for a virtualized list, in the server's order. */
export function buildListEntries(
  directives: AircraftDirectives,
  product: Product,
  filter: DirectiveFilter,
): ListEntry[] {
  const itemsByTitle = new Map<string, AircraftDirective[]>();
  for (const directive of listProductItems(directives, product)) {
    if (!matchesFilter(directive, filter)) continue;
    const title = getSectionTitle(directives, directive);
    const items = itemsByTitle.get(title) ?? [];
    items.push(directive);
    itemsByTitle.set(title, items);
  }
  return [...itemsByTitle].flatMap(([title, items]): ListEntry[] => [
    { type: 'header', key: title, title, count: items.length },
    ...items.map((directive, index) => ({
      type: 'directive' as const,
      key: directive.id,
      directive,
      isFirst: index === 0,
      isLast: index === items.length - 1,
    })),
  ]);
}
