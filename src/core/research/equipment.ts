import { z } from 'zod';

import type { AircraftDetail, ListAircraftDirectivesParams } from '@/core/api/generated';

const productSchema = z.object({ make: z.string(), model: z.string() });

export const equipmentSchema = z.object({
  /** Null uses the engine that the registry names. */
  engine: productSchema.nullable(),
  propeller: productSchema.nullable(),
  categoryIds: z.array(z.string()),
});

/** What the user says is installed on one aircraft. */
export type Equipment = z.infer<typeof equipmentSchema>;
export type InstalledProduct = z.infer<typeof productSchema>;

export const emptyEquipment: Equipment = { engine: null, propeller: null, categoryIds: [] };

/** `id` is a tail number or a model id. */
export type AircraftIdentity = { id: string; serialNumber: string | null };

export function getAircraftIdentity({ id, registration }: AircraftDetail): AircraftIdentity {
  return { id, serialNumber: registration?.serialNumber ?? null };
}

export function getEquipmentParams({
  engine,
  propeller,
  categoryIds,
}: Equipment): ListAircraftDirectivesParams {
  return {
    engineMake: engine?.make,
    engineModel: engine?.model,
    propellerMake: propeller?.make,
    propellerModel: propeller?.model,
    categoryIds,
  };
}
