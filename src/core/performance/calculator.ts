import type { PerformanceTable, TableAxis } from '../api/generated';
import { parseNumber } from '../parseNumber';
import { interpolateOutput } from './interpolation';
import { formatAxisValue, formatCell, type AxisName } from './table';

/** A table by deviation from standard temperature also takes the outside air temperature. */
export type FieldName = Exclude<AxisName, 'isa_deviation_c'>;
export type CalculatorFields = Partial<Record<FieldName, string>>;

export type Calculation =
  | { status: 'ok'; results: { label: string; unit: string; value: string }[] }
  | { status: 'invalid_input'; errors: CalculatorFields }
  | { status: 'blank_cell' };

const SEA_LEVEL_TEMPERATURE_C = 15;
/** The rounded rate that the handbooks' standard temperature columns use. */
const LAPSE_RATE_C_PER_1000_FT = 2;

export function getFieldName({ name }: TableAxis): FieldName {
  return name === 'isa_deviation_c' ? 'temperature_c' : name;
}

export function getStandardTemperatureC(pressureAltitudeFt: number): number {
  return SEA_LEVEL_TEMPERATURE_C - (LAPSE_RATE_C_PER_1000_FT * pressureAltitudeFt) / 1000;
}

/** The maximum weight, the lowest altitude and the middle of any other axis. */
export function getInitialValue({ name, values }: TableAxis): number {
  if (name === 'weight_lb') return Math.max(...values);
  if (name === 'pressure_altitude_ft') return Math.min(...values);
  return Math.min(...values.slice(values.length / 2));
}

export function getInitialFields({ axes }: PerformanceTable): CalculatorFields {
  return {
    ...Object.fromEntries(axes.map((axis) => [getFieldName(axis), String(getInitialValue(axis))])),
    temperature_c: String(SEA_LEVEL_TEMPERATURE_C),
  };
}

/** Returns the position on `axis` that `fields` give, or null if a field is not a number. */
export function readAxisInput(axis: TableAxis, fields: CalculatorFields): number | null {
  if (axis.values.length === 1) return getInitialValue(axis);
  const value = parseNumber(fields[getFieldName(axis)] ?? '');
  if (value === null || axis.name !== 'isa_deviation_c') return value;
  const pressureAltitudeFt = parseNumber(fields.pressure_altitude_ft ?? '');
  return pressureAltitudeFt === null ? null : value - getStandardTemperatureC(pressureAltitudeFt);
}

export function describeAxisRange(axis: TableAxis): string {
  return `${formatAxisValue(axis, Math.min(...axis.values))} to ${formatAxisValue(axis, Math.max(...axis.values))}`;
}

export function calculatePerformance(
  { axes, outputs }: PerformanceTable,
  fields: CalculatorFields,
): Calculation {
  const inputs: number[] = [];
  const errors: CalculatorFields = {};
  for (const axis of axes) {
    const fieldName = getFieldName(axis);
    const input = readAxisInput(axis, fields);
    if (input === null) {
      if (parseNumber(fields[fieldName] ?? '') === null) errors[fieldName] = 'Enter a number';
    } else if (input < Math.min(...axis.values) || input > Math.max(...axis.values)) {
      errors[fieldName] = `Outside the table: ${describeAxisRange(axis)}`;
    } else {
      inputs.push(input);
    }
  }
  if (inputs.length < axes.length) return { status: 'invalid_input', errors };

  const results = [];
  for (const output of outputs) {
    const value = interpolateOutput(axes, output, inputs);
    if (value === null) return { status: 'blank_cell' };
    results.push({ label: output.label, unit: output.unit, value: formatCell(output, value) });
  }
  return { status: 'ok', results };
}
