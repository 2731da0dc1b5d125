import * as fc from 'fast-check';

import { loadHandbookTables } from '@test/handbookTables';

import { formatNumber } from '../format';
import { calculatePerformance, getInitialFields, getStandardTemperatureC } from './calculator';
import { interpolateOutput } from './interpolation';

const handbookTables = loadHandbookTables();
const climbTable = handbookTables.find(({ id }) => id === '172n_climb_rate');

function calculateClimb(altitudeText, temperatureText) {
  return calculatePerformance(climbTable, {
    pressure_altitude_ft: altitudeText,
    temperature_c: temperatureText,
  });
}

function createFields({ isa_deviation_c: deviationC, ...coordinates }) {
  const temperatureC =
    coordinates.temperature_c ??
    getStandardTemperatureC(coordinates.pressure_altitude_ft) + deviationC;
  return Object.fromEntries(
    Object.entries({ ...coordinates, temperature_c: temperatureC }).map(([name, value]) => [
      name,
      String(value),
    ]),
  );
}

test.each(handbookTables)('the calculator returns each cell of $id exactly', (table) => {
  for (const output of table.outputs) {
    const actual = table.cellCoordinates.map(
      (coordinates) =>
        calculatePerformance({ ...table, outputs: [output] }, createFields(coordinates))
          .results?.[0].value ?? null,
    );

    expect(actual).toEqual(
      output.values.map((cell) =>
        cell === null ? null : formatNumber(cell, output.decimalPlaces),
      ),
    );
  }
});

test.each(handbookTables)('the initial fields of $id give a result', (table) => {
  expect(calculatePerformance(table, getInitialFields(table)).status).toBe('ok');
});

test('a point between four cells is their weighted mean', () => {
  // At 10 °C: 785 ft/min at sea level and 677.5 ft/min at 2,000 ft.
  expect(calculateClimb('800', '10').results[0].value).toBe('742');
});

test('a result lies between its surrounding cells', () => {
  const altitudes = fc.integer({ min: 0, max: 2000 });
  fc.assert(
    fc.property(altitudes, fc.integer({ min: 0, max: 20 }), (altitudeFt, temperatureC) => {
      const result = Math.round(
        interpolateOutput(climbTable.axes, climbTable.outputs[0], [2300, altitudeFt, temperatureC]),
      );
      expect(result).toBeGreaterThanOrEqual(650);
      expect(result).toBeLessThanOrEqual(815);
    }),
  );
});

test.each([
  ['-1', '20', 'pressure_altitude_ft'],
  ['12,001', '0', 'pressure_altitude_ft'],
  ['0', '40.1', 'temperature_c'],
])('%s ft at %s °C is outside the table', (altitudeText, temperatureText, fieldName) => {
  expect(calculateClimb(altitudeText, temperatureText)).toEqual({
    status: 'invalid_input',
    errors: { [fieldName]: expect.stringContaining('Outside the table') },
  });
});

test('the calculator does not interpolate across a blank cell', () => {
  expect(calculateClimb('8001', '21')).toEqual({ status: 'blank_cell' });
});

test('text that is not a number is reported at its field', () => {
  expect(calculateClimb('high', '20').errors).toEqual({ pressure_altitude_ft: 'Enter a number' });
});
