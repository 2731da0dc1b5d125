"""The format of data/tables, one file per handbook table, and its expansion to a dense grid."""

from itertools import product
from typing import Literal, Self

from pydantic import Field, model_validator

from tailscope.catalog.schemas import (
    AxisName,
    CatalogRecord,
    PerformanceTable,
    SerialList,
    TableAxis,
    TableKind,
    TableOutput,
)

AXIS_LABELS_AND_UNITS: dict[AxisName, tuple[str, str]] = {
    "weight_lb": ("Weight", "lb"),
    "pressure_altitude_ft": ("Pressure altitude", "ft"),
    "rpm": ("Engine speed", "rpm"),
    "temperature_c": ("Temperature", "°C"),
    "isa_deviation_c": ("Deviation from standard temperature", "°C"),
}

Coordinates = tuple[int, ...]


class OutputGrid(CatalogRecord):
    name: str
    label: str
    unit: str
    decimal_places: int = 0
    rows: tuple[tuple[float | Literal["-"], ...], ...] = Field(min_length=1)
    """A value for each row axis, then a cell for each column. TOML has no null: "-" is blank."""


class HandbookTable(CatalogRecord):
    id: str
    certificate: str
    model: str
    serials: SerialList | None = None
    applicability: str
    kind: TableKind
    title: str
    handbook: str
    conditions: tuple[str, ...] = Field(min_length=1)
    row_axes: tuple[AxisName, ...] = Field(min_length=1)
    column_axis: AxisName
    columns: tuple[int, ...] = Field(min_length=1)
    outputs: tuple[OutputGrid, ...] = Field(min_length=1)

    @model_validator(mode="after")
    def validate_rows(self) -> Self:
        expected_length = len(self.row_axes) + len(self.columns)
        for output in self.outputs:
            for row in output.rows:
                if len(row) != expected_length:
                    raise ValueError(
                        f"{output.name} row {row} has {len(row)} values, expected {expected_length}"
                    )
            if len(self.index_cells(output)) != len(output.rows) * len(self.columns):
                raise ValueError(f"{output.name} repeats a row or a column")
        return self

    def index_cells(self, output: OutputGrid) -> dict[Coordinates, float | None]:
        key_length = len(self.row_axes)
        return {
            (*map(int, row[:key_length]), column): None if cell == "-" else cell
            for row in output.rows
            for column, cell in zip(self.columns, row[key_length:], strict=True)
        }


def expand_table(table: HandbookTable) -> PerformanceTable:
    """Build the dense grid. A combination of axis values that the file has no row for is blank."""
    grids = [table.index_cells(output) for output in table.outputs]
    axes = []
    for index, name in enumerate((*table.row_axes, table.column_axis)):
        label, unit = AXIS_LABELS_AND_UNITS[name]
        values = sorted({coordinates[index] for grid in grids for coordinates in grid})
        axes.append(TableAxis(name=name, label=label, unit=unit, values=values))
    all_coordinates = list(product(*(axis.values for axis in axes)))
    serials_suffix = f", serials {table.serials}" if table.serials else ""
    return PerformanceTable(
        id=table.id,
        kind=table.kind,
        title=table.title,
        handbook=table.handbook,
        applicability=table.applicability + serials_suffix,
        conditions=list(table.conditions),
        axes=axes,
        outputs=[
            TableOutput(
                **output.model_dump(exclude={"rows"}),
                values=[grid.get(coordinates) for coordinates in all_coordinates],
            )
            for output, grid in zip(table.outputs, grids, strict=True)
        ],
    )
