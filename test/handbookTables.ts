import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parse as parseToml } from 'smol-toml';

const TABLES_DIRECTORY = path.join(__dirname, '../server/src/tailscope/catalog/data/tables');

function listCoordinates([axis, ...otherAxes]) {
  if (!axis) return [{}];
  return axis.values.flatMap((value) =>
    listCoordinates(otherAxes).map((others) => ({ [axis.name]: value, ...others })),
  );
}

function convertTable({ id, row_axes: rowAxes, column_axis: columnAxis, columns, outputs }) {
  const axes = [
    ...rowAxes.map((name, index) => ({
      name,
      values: [...new Set(outputs[0].rows.map((row) => row[index]))].sort(
        (first, second) => first - second,
      ),
    })),
    { name: columnAxis, values: columns },
  ];
  const cellCoordinates = listCoordinates(axes);

  function findCell(rows, coordinates) {
    const row = rows.find((values) =>
      rowAxes.every((name, index) => values[index] === coordinates[name]),
    );
    const cell = row?.[rowAxes.length + columns.indexOf(coordinates[columnAxis])];
    return typeof cell === 'number' ? cell : null;
  }

  return {
    id,
    axes,
    cellCoordinates,
    outputs: outputs.map(({ rows, decimal_places: decimalPlaces = 0 }) => ({
      decimalPlaces,
      values: cellCoordinates.map((coordinates) => findCell(rows, coordinates)),
    })),
  };
}

/** Reads the catalog's table files into the API's shape, with the coordinates of each cell. */
export function loadHandbookTables() {
  return readdirSync(TABLES_DIRECTORY).map((fileName) =>
    convertTable(parseToml(readFileSync(path.join(TABLES_DIRECTORY, fileName), 'utf8'))),
  );
}
