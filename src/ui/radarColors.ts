/** The radar is dark in both schemes, so these colors have one value each. */
export const scopeColors = {
  face: '#0A1A2B',
  ring: '#2B4865',
  crosshair: '#182D43',
  viewCone: '#62ABFF',
  minorTick: '#48617D',
  majorTick: '#A9BBD0',
  labelBackground: 'rgba(10, 26, 43, 0.72)',
};

/** By altitude band. `none` is for a target that is on the ground or reports no altitude. */
export const altitudeColors = {
  low: '#4FE3C1',
  medium: '#6FD3F2',
  high: '#7DB8FF',
  veryHigh: '#C5A3FF',
  none: '#97A9BE',
};
