import type { TrafficTarget } from '@/core/api/generated';
import { getAltitudeBand } from '@/core/traffic/filters';
import { altitudeColors } from '@/ui/radarColors';

export function getTargetColor(target: TrafficTarget): string {
  return altitudeColors[getAltitudeBand(target) ?? 'none'];
}
