import type { AircraftDetail } from '../api/generated';

/** Conventional densities for weight and balance. */
const FUEL_DENSITY_LB_PER_GAL = { avgas: 6, jet: 6.7 };

export type Payload = {
  emptyLb: number;
  fuelLb: number;
  payloadLb: number;
  fuelDensityLbPerGal: number;
};

/** Divides the maximum weight. Null if a figure is unknown or if full tanks leave no payload. */
export function calculatePayload({
  grossWeightLb,
  emptyWeightLb,
  fuelGal,
  fuelKind,
}: AircraftDetail): Payload | null {
  if (grossWeightLb === null || emptyWeightLb === null || fuelGal === null || fuelKind === null)
    return null;
  const fuelDensityLbPerGal = FUEL_DENSITY_LB_PER_GAL[fuelKind];
  const fuelLb = Math.round(fuelGal * fuelDensityLbPerGal);
  const payloadLb = grossWeightLb - emptyWeightLb - fuelLb;
  return payloadLb > 0 ? { emptyLb: emptyWeightLb, fuelLb, payloadLb, fuelDensityLbPerGal } : null;
}
