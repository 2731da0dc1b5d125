import { useEffect, type ReactNode } from 'react';

import type { CompassProps } from '@/core/services/compass';
import { normalizeDegrees } from '@/core/traffic/geometry';

const turnDegByKey: Record<string, number> = { ArrowLeft: -15, ArrowRight: 15 };

/**
 * The browser preview's compass. It has no heading until the left or right arrow key turns it. The
 * down and up arrow keys lower and restore its accuracy.
 */
export function SimulatedCompass({ headingDeg, onCalibrationChange }: CompassProps): ReactNode {
  useEffect(() => {
    function handleKeyDown({ key }: KeyboardEvent): void {
      const turnDeg = turnDegByKey[key];
      if (turnDeg) headingDeg.set(normalizeDegrees((headingDeg.get() ?? 0) + turnDeg));
      if (key === 'ArrowDown' || key === 'ArrowUp') onCalibrationChange(key === 'ArrowDown');
    }
    window.addEventListener('keydown', handleKeyDown);
    return () => window.removeEventListener('keydown', handleKeyDown);
  }, [headingDeg, onCalibrationChange]);
  return null;
}
