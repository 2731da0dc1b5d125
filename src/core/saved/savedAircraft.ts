import { z } from 'zod';

import { configurationSchema } from '../aircraft/configuration';
import { formatAircraftName } from '../aircraft/format';
import { parseTailNumber } from '../aircraft/tailNumber';
import type { AircraftDetail, AircraftDirectives } from '../api/generated';
import { getAircraftIdentity } from '../research/equipment';
import { listProductItems, PRODUCTS, type Product } from '../research/products';

export const savedAircraftSchema = z.object({
  /** A tail number or a model id. */
  id: z.string(),
  serialNumber: z.string().nullable(),
  tailNumber: z.string().nullable(),
  name: z.string(),
  marketingName: z.string().nullable(),
  configuration: configurationSchema,
  /** Per product, the ids of the directives that are not new. Absent until its list loads. */
  baselines: z.record(z.string(), z.array(z.string())),
  savedAt: z.iso.datetime(),
});

export type SavedAircraft = z.infer<typeof savedAircraftSchema>;

export function createSavedAircraft(aircraft: AircraftDetail, now: Date): SavedAircraft {
  const { registration, marketingName, configuration } = aircraft;
  return {
    ...getAircraftIdentity(aircraft),
    tailNumber: registration?.tailNumber ?? null,
    name: formatAircraftName(aircraft, registration?.year),
    marketingName,
    configuration,
    baselines: {},
    savedAt: now.toISOString(),
  };
}

/** Names the product too, so that choosing another engine does not make its directives new. */
function getBaselineKey(directives: AircraftDirectives, product: Product): string {
  return `${product}/${directives[product].name ?? ''}`;
}

/** Omits locked products, so that a purchase does not make their directives new. */
function getBaselines(directives: AircraftDirectives): SavedAircraft['baselines'] {
  const products = PRODUCTS.filter(
    (product) => !directives[product].isLocked && directives[product].state !== 'not_loaded',
  );
  return Object.fromEntries(
    products.map((product) => [
      getBaselineKey(directives, product),
      listProductItems(directives, product).map(({ id }) => id),
    ]),
  );
}

export function setMissingBaselines(
  saved: SavedAircraft,
  directives: AircraftDirectives,
): SavedAircraft {
  return { ...saved, baselines: { ...getBaselines(directives), ...saved.baselines } };
}

export function markDirectivesSeen(
  saved: SavedAircraft,
  directives: AircraftDirectives,
): SavedAircraft {
  return { ...saved, baselines: { ...saved.baselines, ...getBaselines(directives) } };
}

export function listNewDirectiveIds(
  { baselines }: SavedAircraft,
  directives: AircraftDirectives,
): string[] {
  return directives.items
    .filter(
      ({ id, product }) => baselines[getBaselineKey(directives, product)]?.includes(id) === false,
    )
    .map(({ id }) => id);
}

function extractAlphanumerics(text: string): string {
  return text.toLowerCase().replace(/[^a-z\d]/g, '');
}

/** The offline search: every word of `queryText` occurs in the tail number or the name. */
export function searchSavedAircraft(
  savedAircraft: SavedAircraft[],
  queryText: string,
): SavedAircraft[] {
  const words = queryText.split(/\s+/).map(extractAlphanumerics);
  const typedTailNumber = parseTailNumber(queryText);
  return savedAircraft.filter(({ tailNumber, name, marketingName }) => {
    const text = extractAlphanumerics([tailNumber, name, marketingName].join(' '));
    return (
      (tailNumber !== null && tailNumber === typedTailNumber) ||
      words.every((word) => text.includes(word))
    );
  });
}
