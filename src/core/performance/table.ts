import type { PerformanceTable, TableAxis, TableOutput } from '../api/generated';
import { formatDecimal, formatNumber } from '../format';

export type AxisName = TableAxis['name'];

export const tableKindLabels: Record<PerformanceTable['kind'], string> = {
  takeoff: 'Takeoff',
  climb: 'Climb',
  cruise: 'Cruise',
  landing: 'Landing',
};

export function listTableKinds(tables: PerformanceTable[]): PerformanceTable['kind'][] {
  return [...new Set(tables.map(({ kind }) => kind))];
}

/** Returns every way to take one element from each list, the last list varying fastest. */
export function listCombinations<Element>(lists: Element[][]): Element[][] {
  return lists.reduce<Element[][]>(
    (combinations, list) =>
      combinations.flatMap((combination) => list.map((element) => [...combination, element])),
    [[]],
  );
}

/** `coordinates` holds one of each axis's values. Returns null for a blank cell. */
export function getCell(
  axes: TableAxis[],
  output: TableOutput,
  coordinates: number[],
): number | null {
  const cellIndex = axes.reduce(
    (index, { values }, axisIndex) =>
      index * values.length + values.findIndex((value) => value === coordinates[axisIndex]),
    0,
  );
  return output.values[cellIndex] ?? null;
}

export function formatAxisValue(
  { name, unit }: Pick<TableAxis, 'name' | 'unit'>,
  value: number,
): string {
  const text = formatDecimal(value).replace('-', '−');
  if (name !== 'isa_deviation_c') return `${text} ${unit}`;
  if (value === 0) return 'Standard';
  return `ISA ${value > 0 ? '+' : ''}${text} ${unit}`;
}

export function formatCell(output: TableOutput, value: number): string {
  return formatNumber(value, output.decimalPlaces);
}

/** These axes form the rows on screen. The user selects one value of each other axis. */
export function isRowAxis({ name }: TableAxis): boolean {
  return name === 'pressure_altitude_ft' || name === 'rpm';
}

export type TableRow = { labels: number[]; cells: (string | null)[] };

/** Lists the rows at the selected value of each other axis, without those that are wholly blank. */
export function listTableRows(
  { axes, outputs }: PerformanceTable,
  getSelectedValue: (axis: TableAxis) => number,
): TableRow[] {
  const valuesByAxis = axes.map((axis) =>
    (isRowAxis(axis) ? axis.values : [getSelectedValue(axis)]).map((value) => ({ axis, value })),
  );
  return listCombinations(valuesByAxis)
    .map((point) => ({
      labels: point.filter(({ axis }) => isRowAxis(axis)).map(({ value }) => value),
      cells: outputs.map((output) => {
        const cell = getCell(
          axes,
          output,
          point.map(({ value }) => value),
        );
        return cell === null ? null : formatCell(output, cell);
      }),
    }))
    .filter(({ cells }) => cells.some((cell) => cell !== null));
}
