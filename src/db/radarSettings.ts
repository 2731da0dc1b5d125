import { z } from 'zod';

import { ALTITUDE_BANDS, defaultFilter, RANGES_NM } from '@/core/traffic/filters';

import { useRecord, useUpdateRecord } from './recordHooks';
import { createRecordStore } from './recordStore';

const radarSettingsSchema = z.object({
  rangeNm: z.literal(RANGES_NM),
  isGroundVisible: z.boolean(),
  hiddenBands: z.array(z.enum(ALTITUDE_BANDS)),
  /** Null centers the scope on the device. */
  airport: z
    .object({ identifier: z.string(), name: z.string(), lat: z.number(), lon: z.number() })
    .nullable(),
});

export type RadarSettings = z.infer<typeof radarSettingsSchema>;

const RADAR_SETTINGS_ID = 'device';
const defaultSettings: RadarSettings = { ...defaultFilter, airport: null };

const radarSettingsStore = createRecordStore({
  name: 'radarSettings',
  schemaVersion: 1,
  schema: radarSettingsSchema,
});

// Unreadable settings count as absent, so that the next change replaces them.
const tolerantStore: typeof radarSettingsStore = {
  ...radarSettingsStore,
  getRecord: (id) => radarSettingsStore.getRecord(id).catch(() => null),
};

/** Returns null while the settings load. */
export function useRadarSettings(): RadarSettings | null {
  const { data, isPending } = useRecord(tolerantStore, RADAR_SETTINGS_ID);
  return isPending ? null : (data ?? defaultSettings);
}

export function useUpdateRadarSettings(): (changes: Partial<RadarSettings>) => void {
  const { mutate } = useUpdateRecord(tolerantStore);
  return (changes) =>
    mutate({
      id: RADAR_SETTINGS_ID,
      update: (settings) => ({ ...(settings ?? defaultSettings), ...changes }),
    });
}
