import * as fc from 'fast-check';

import { createPriceAxis, getAxisPercent } from './axis';
import { formatCompactPrice } from './format';

const priceLists = fc.array(fc.integer({ min: 5_000, max: 20_000_000 }), { minLength: 1 });

test('ticks are round prices', () => {
  expect(createPriceAxis([83_500, 139_000]).ticksUsd).toEqual([80_000, 100_000, 120_000, 140_000]);
});

test('every price is inside the axis', () => {
  fc.assert(
    fc.property(priceLists, (pricesUsd) => {
      const axis = createPriceAxis(pricesUsd);

      expect(getAxisPercent(axis, Math.min(...pricesUsd))).toBeGreaterThan(0);
      expect(getAxisPercent(axis, Math.max(...pricesUsd))).toBeLessThan(100);
    }),
  );
});

test('an axis has at least two ticks, with distinct labels and no negative price', () => {
  fc.assert(
    fc.property(priceLists, (pricesUsd) => {
      const { ticksUsd } = createPriceAxis(pricesUsd);

      expect(ticksUsd.length).toBeGreaterThanOrEqual(2);
      expect(ticksUsd[0]).toBeGreaterThanOrEqual(0);
      expect(new Set(ticksUsd.map(formatCompactPrice)).size).toBe(ticksUsd.length);
    }),
  );
});
