import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { QueryState } from '@/components/QueryState';
import { formatAircraftName } from '@/core/aircraft/format';
import type { PerformanceData, PerformanceTable } from '@/core/api/generated';
import { usePerformanceQuery } from '@/core/catalog/queries';
import { getInitialFields, type CalculatorFields } from '@/core/performance/calculator';
import { listTableKinds, tableKindLabels } from '@/core/performance/table';
import { Card } from '@/ui/Card';
import { Chip } from '@/ui/Chip';
import { EmptyState } from '@/ui/EmptyState';
import { ScrollScreen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { ListSkeleton } from '@/ui/Skeleton';
import { Column, Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';

import { Calculator } from './Calculator';
import { HandbookTable } from './HandbookTable';

type TableChooserProps = {
  tables: PerformanceTable[];
  selectedTable: PerformanceTable;
  onSelect: (tableIndex: number) => void;
};

function TableChooser({ tables, selectedTable, onSelect }: TableChooserProps): ReactNode {
  const kinds = listTableKinds(tables);
  const tablesOfKind = tables.filter(({ kind }) => kind === selectedTable.kind);
  return (
    <Column gap="xs">
      {kinds.length > 1 && (
        <SegmentedControl
          label="Phase of flight"
          segments={kinds.map((kind) => ({ value: kind, label: tableKindLabels[kind] }))}
          value={selectedTable.kind}
          onChange={(kind) => onSelect(tables.findIndex((table) => table.kind === kind))}
        />
      )}
      {tablesOfKind.length > 1 && (
        <Row wrap gap="xs">
          {tablesOfKind.map((table) => (
            <Chip
              key={table.id}
              label={table.title}
              isSelected={table === selectedTable}
              onPress={() => onSelect(tables.indexOf(table))}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}

function PerformanceTables({ performance }: { performance: PerformanceData }): ReactNode {
  const [tableIndex, setTableIndex] = useState(0);
  // Typed values carry over to the other tables, as from a takeoff to a landing at one airport.
  const [typedFields, setTypedFields] = useState<CalculatorFields>({});
  const table = performance.tables[tableIndex];
  if (!table) {
    return (
      <EmptyState
        icon="table-off"
        title="No handbook tables for this aircraft"
        message="Use its pilot’s operating handbook."
      />
    );
  }
  return (
    <>
      <Column>
        <Text role="heading" variant="subtitle">
          {formatAircraftName(performance)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {table.applicability}
        </Text>
      </Column>
      <TableChooser tables={performance.tables} selectedTable={table} onSelect={setTableIndex} />
      <Section title={table.title}>
        <Calculator
          table={table}
          fields={{ ...getInitialFields(table), ...typedFields }}
          onChange={(changes) => setTypedFields({ ...typedFields, ...changes })}
        />
      </Section>
      <Section title="Conditions">
        <Card>
          <Text>{table.conditions.join(' · ')}</Text>
        </Card>
      </Section>
      <Section title="Handbook table">
        <HandbookTable key={table.id} table={table} />
      </Section>
      <Text variant="footnote" color="textSecondary" align="center">
        Source: {table.handbook}. For reference only: plan each flight with the aircraft’s own
        handbook.
      </Text>
    </>
  );
}

export function PerformanceScreen({ route }: StaticScreenProps<{ aircraftId: string }>): ReactNode {
  const query = usePerformanceQuery(route.params.aircraftId);
  return (
    <ScrollScreen>
      <QueryState query={query} skeleton={<ListSkeleton rowCount={7} />}>
        {(performance) => <PerformanceTables performance={performance} />}
      </QueryState>
    </ScrollScreen>
  );
}
