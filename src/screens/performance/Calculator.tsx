import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import type { PerformanceTable, TableAxis } from '@/core/api/generated';
import {
  calculatePerformance,
  describeAxisRange,
  getFieldName,
  readAxisInput,
  type Calculation,
  type CalculatorFields,
} from '@/core/performance/calculator';
import { formatAxisValue } from '@/core/performance/table';
import { Banner } from '@/ui/Banner';
import { Card, Divider } from '@/ui/Card';
import { Row } from '@/ui/Stack';
import { Stat, StatRow } from '@/ui/Stat';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';

// The iOS number pads have no minus sign.
const SIGNED_NUMBER_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

const refusalMessages = {
  invalid_input: 'Enter values inside the handbook’s table.',
  blank_cell: 'The table has a blank cell at or next to these values.',
};

function CalculationResult({ calculation }: { calculation: Calculation }): ReactNode {
  if (calculation.status !== 'ok') {
    return (
      <Banner
        tone="warning"
        icon="table-off"
        title="No figure for these values"
        message={refusalMessages[calculation.status]}
      />
    );
  }
  return (
    <StatRow>
      {calculation.results.map((result) => (
        <Stat key={result.label} {...result} />
      ))}
    </StatRow>
  );
}

function getFieldHint(axis: TableAxis, fields: CalculatorFields): string {
  const input = readAxisInput(axis, fields);
  return axis.name === 'isa_deviation_c' && input !== null
    ? formatAxisValue(axis, input)
    : describeAxisRange(axis);
}

type CalculatorProps = {
  table: PerformanceTable;
  fields: CalculatorFields;
  onChange: (changes: CalculatorFields) => void;
};

export function Calculator({ table, fields, onChange }: CalculatorProps): ReactNode {
  const calculation = calculatePerformance(table, fields);
  const errors = calculation.status === 'invalid_input' ? calculation.errors : {};
  const fixedConditions = table.axes
    .filter(({ values }) => values.length === 1)
    .flatMap((axis) => axis.values.map((value) => `At ${formatAxisValue(axis, value)} only.`));
  return (
    <Card>
      <CalculationResult calculation={calculation} />
      <Text variant="caption" color="textSecondary">
        {[...fixedConditions, 'No wind, slope or surface correction, and no safety margin.'].join(
          ' ',
        )}
      </Text>
      <Divider />
      <Row wrap gap="md" align="flex-start">
        {table.axes
          .filter(({ values }) => values.length > 1)
          .map((axis) => {
            const name = getFieldName(axis);
            return (
              <View key={name} style={styles.field}>
                <TextField
                  label={name === 'temperature_c' ? 'Temperature' : axis.label}
                  unit={axis.unit}
                  hint={getFieldHint(axis, fields)}
                  error={errors[name]}
                  value={fields[name]}
                  onChangeText={(text) => onChange({ [name]: text })}
                  keyboardType={name === 'temperature_c' ? SIGNED_NUMBER_KEYBOARD : 'number-pad'}
                  returnKeyType="done"
                  selectTextOnFocus
                />
              </View>
            );
          })}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ field: { flexBasis: '45%', flexGrow: 1 } });
