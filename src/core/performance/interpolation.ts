import { getCell, listCombinations } from './table';
import type { TableAxis, TableOutput } from '../api/generated';

type Neighbor = { value: number; weight: number };

/** Returns the axis value equal to `input`, or the two around it. Empty outside the axis. */
function findNeighbors({ values }: TableAxis, input: number): Neighbor[] {
  if (values.includes(input)) return [{ value: input, weight: 1 }];
  const lower = values.filter((value) => value < input).at(-1);
  const upper = values.find((value) => value > input);
  if (lower === undefined || upper === undefined) return [];
  const upperWeight = (input - lower) / (upper - lower);
  return [
    { value: lower, weight: 1 - upperWeight },
    { value: upper, weight: upperWeight },
  ];
}

/**
 * Interpolates `output` linearly along every axis. `inputs` holds one value per axis.
 * Returns null outside the table, and where a cell that the result depends on is blank.
 */
export function interpolateOutput(
  axes: TableAxis[],
  output: TableOutput,
  inputs: number[],
): number | null {
  const corners = listCombinations(
    axes.map((axis, index) => findNeighbors(axis, inputs[index] ?? NaN)),
  );
  if (corners.length === 0) return null;
  let result = 0;
  for (const corner of corners) {
    const cell = getCell(
      axes,
      output,
      corner.map(({ value }) => value),
    );
    if (cell === null) return null;
    result += cell * corner.reduce((product, { weight }) => product * weight, 1);
  }
  return result;
}
