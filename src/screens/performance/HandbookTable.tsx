import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { PerformanceTable, TableAxis } from '@/core/api/generated';
import { formatNumber } from '@/core/format';
import { getInitialValue } from '@/core/performance/calculator';
import { formatAxisValue, isRowAxis, listTableRows, type AxisName } from '@/core/performance/table';
import { CardList } from '@/ui/Card';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';
import { COMPACT_FONT_SCALE } from '@/ui/typography';

const BLANK_CELL_TEXT = 'Blank';

export function HandbookTable({ table }: { table: PerformanceTable }): ReactNode {
  const [selection, setSelection] = useState<Partial<Record<AxisName, number>>>({});
  const columns = [...table.axes.filter(isRowAxis), ...table.outputs];
  const cellProps = {
    align: 'right',
    maxFontSizeMultiplier: COMPACT_FONT_SCALE,
    style: styles.cell,
  } as const;

  function getSelectedValue(axis: TableAxis): number {
    return selection[axis.name] ?? getInitialValue(axis);
  }

  return (
    <>
      {table.axes
        .filter((axis) => !isRowAxis(axis) && axis.values.length > 1)
        .map((axis) => (
          <SegmentedControl
            key={axis.name}
            label={`${axis.label} of the table`}
            segments={axis.values.map((value) => ({ value, label: formatAxisValue(axis, value) }))}
            value={getSelectedValue(axis)}
            onChange={(value) => setSelection({ ...selection, [axis.name]: value })}
          />
        ))}
      <CardList>
        <Row aria-hidden align="flex-end" style={styles.row}>
          {columns.map(({ name, label, unit }) => (
            <Text key={name} variant="footnote" color="textSecondary" {...cellProps}>
              {`${label}\n${unit}`}
            </Text>
          ))}
        </Row>
        {listTableRows(table, getSelectedValue).map(({ labels, cells }) => {
          const texts = [
            ...labels.map((label) => formatNumber(label)),
            ...cells.map((cell) => cell ?? BLANK_CELL_TEXT),
          ];
          const spokenText = columns
            .map(({ label, unit }, index) => `${label}, ${unit}: ${texts[index]}`)
            .join('. ');
          return (
            <Row key={labels.join()} accessible aria-label={spokenText} style={styles.row}>
              {texts.map((text, index) => {
                const isFigure = index >= labels.length && text !== BLANK_CELL_TEXT;
                return (
                  <Text
                    key={index}
                    variant={isFigure ? 'bodyStrong' : 'body'}
                    color={isFigure ? 'text' : 'textSecondary'}
                    {...cellProps}
                  >
                    {text}
                  </Text>
                );
              })}
            </Row>
          );
        })}
      </CardList>
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: spacing.sm, paddingRight: spacing.lg, paddingVertical: spacing.sm },
  cell: { flex: 1, fontVariant: ['tabular-nums'] },
});
