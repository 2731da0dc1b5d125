import type { ReactNode } from 'react';

import { describeDataset } from '@/core/datasets';
import { joinFacts } from '@/core/format';
import { countItemStates, formatHours, itemStateLabels } from '@/core/reports/compliance';
import type { DirectiveReport } from '@/core/reports/schema';
import { describeUnresearchedSections, getAirframe, getProductName } from '@/core/reports/sections';
import { Card } from '@/ui/Card';
import { IconButton } from '@/ui/IconButton';
import { ProportionBar } from '@/ui/ProportionBar';
import { Column, Row } from '@/ui/Stack';
import { Stat, StatRow } from '@/ui/Stat';
import { Text } from '@/ui/Text';

const stateColors = [
  { state: 'complied', color: 'success' },
  { state: 'not_applicable', color: 'muted' },
  { state: 'open', color: 'warningFill' },
  { state: 'overdue', color: 'danger' },
] as const;

type ReportSummaryProps = { report: DirectiveReport; today: string; onEdit: () => void };

export function ReportSummary({ report, today, onEdit }: ReportSummaryProps): ReactNode {
  const { title, tailNumber, totalTimeHr, dataset } = report;
  const airframe = getAirframe(report);
  const unresearchedText = describeUnresearchedSections(report);
  const counts = countItemStates(report, today);
  const facts = joinFacts(
    airframe && getProductName(airframe),
    totalTimeHr !== null && `${formatHours(totalTimeHr)} total time`,
    describeDataset(dataset),
  );
  return (
    <>
      <Row align="flex-start">
        <Column fill>
          <Text role="heading" variant="subtitle">
            {title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {tailNumber !== null && (
              <>
                <Text variant="identifierCaption" color="textSecondary">
                  {tailNumber}
                </Text>
                {' · '}
              </>
            )}
            {facts}
          </Text>
        </Column>
        <IconButton icon="pencil-outline" label="Edit report details" onPress={onEdit} />
      </Row>
      <Card>
        <ProportionBar
          parts={stateColors.map(({ state, color }) => ({ value: counts[state], color }))}
        />
        <StatRow>
          {stateColors.map(({ state }) => (
            <Stat
              key={state}
              label={itemStateLabels[state]}
              value={String(counts[state])}
              color={state === 'overdue' && counts.overdue > 0 ? 'danger' : 'text'}
            />
          ))}
        </StatRow>
        {unresearchedText !== null && (
          <Text variant="captionStrong" color="warning">
            {unresearchedText}
          </Text>
        )}
      </Card>
    </>
  );
}
