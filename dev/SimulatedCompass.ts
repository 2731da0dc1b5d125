import { useEffect, type ReactNode } from 'react';

import type { CompassProps } from '@/core/services/compass';
import { normalizeDegrees } from '@/core/traffic/geometry';

const turnDegByKey: Record<string, number> = { ArrowLeft: -15, ArrowRight: 15 };

/** The browser preview's compass. It has no heading until an arrow key turns it. */
export function SimulatedCompass({ headingDeg }: CompassProps): ReactNode {
  useEffect(() => {
    function handleKeyDown({ key }: KeyboardEvent): void {
      const turnDeg = turnDegByKey[key];
      if (turnDeg) headingDeg.set(normalizeDegrees((headingDeg.get() ?? 0) + turnDeg));
    }
    window.addEventListener('keydown', handleKeyDown);
    return () => window.removeEventListener('keydown', handleKeyDown);
  }, [headingDeg]);
  return null;
}
