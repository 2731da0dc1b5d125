import { z } from 'zod';

import { useRecord } from './recordHooks';
import { createRecordStore } from './recordStore';

export const ONBOARDING_ID = 'device';

export const onboardingStore = createRecordStore({
  name: 'onboarding',
  schemaVersion: 1,
  schema: z.object({ acceptedDisclaimerAt: z.iso.datetime() }),
});

/** An unreadable record counts as completed, because only onboarding writes one. */
export function useOnboardingState(): 'loading' | 'required' | 'completed' {
  const { data, isPending } = useRecord(onboardingStore, ONBOARDING_ID);
  if (isPending) return 'loading';
  return data === null ? 'required' : 'completed';
}
