import { z } from 'zod';

import type { ModelSummary } from '../api/generated';

/** Validates a stored configuration. One that this version has no drawing for becomes "unknown". */
export const configurationSchema: z.ZodType<ModelSummary['configuration']> = z
  .enum([
    'high_wing_single',
    'low_wing_single',
    'propeller_twin',
    'business_jet',
    'airliner',
    'helicopter',
    'glider',
    'balloon',
    'drone',
    'unknown',
  ])
  .catch('unknown');
