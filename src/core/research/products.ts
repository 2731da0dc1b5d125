import type { AircraftDirective, AircraftDirectives } from '@/core/api/generated';

export type Product = AircraftDirective['product'];
export type Component = Exclude<Product, 'airframe'>;
export type ChoosableProduct = Extract<Product, 'engine' | 'propeller'>;

export const PRODUCTS: readonly Product[] = ['airframe', 'engine', 'propeller', 'appliance'];

/**
 * Tells whether the product was identified and looked up in loaded data. One that was not can still
 * have items: the directives that list the aircraft itself.
 */
export function isProductResearched(directives: AircraftDirectives, product: Product): boolean {
  const { state, isLocked } = directives[product];
  return !isLocked && (state === 'matched' || state === 'no_match');
}

export function listProductItems(
  directives: AircraftDirectives,
  product: Product,
): AircraftDirective[] {
  return directives.items.filter((item) => item.product === product);
}
