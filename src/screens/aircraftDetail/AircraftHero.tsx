import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AircraftDrawing } from '@/components/AircraftDrawing';
import { RegistrationStatusBadge } from '@/components/RegistrationStatusBadge';
import {
  certificationLabels,
  formatAircraftName,
  formatModelYears,
  ownerTypeLabels,
} from '@/core/aircraft/format';
import type { AircraftDetail, RegistrationDetail } from '@/core/api/generated';
import { formatNumber, joinFacts } from '@/core/format';
import { Badge } from '@/ui/Badge';
import { Hero } from '@/ui/Hero';
import { Column, Row } from '@/ui/Stack';
import { Stat, StatRow } from '@/ui/Stat';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';

const DRAWING_WIDTH_FRACTION = 0.44;

type AircraftProps = { aircraft: AircraftDetail };

function RegistrationTitle({
  aircraft,
  registration,
}: AircraftProps & { registration: RegistrationDetail }): ReactNode {
  const { tailNumber, year, serialNumber, status, ownerType } = registration;
  return (
    <>
      <Text role="heading" variant="identifierTitle" numberOfLines={1} adjustsFontSizeToFit>
        {tailNumber}
      </Text>
      <Text variant="headline">{formatAircraftName(aircraft, year)}</Text>
      <Text variant="caption" color="textSecondary">
        {joinFacts(aircraft.marketingName, serialNumber && `S/N\u00a0${serialNumber}`)}
      </Text>
      <Row wrap gap="xs" style={styles.badges}>
        <RegistrationStatusBadge status={status} />
        {ownerType && <Badge label={ownerTypeLabels[ownerType]} />}
      </Row>
    </>
  );
}

function ModelTitle({ aircraft }: AircraftProps): ReactNode {
  return (
    <>
      <Text role="heading" variant="subtitle">
        {formatAircraftName(aircraft)}
      </Text>
      <Text color="textSecondary">
        {joinFacts(aircraft.marketingName, formatModelYears(aircraft))}
      </Text>
      <Row style={styles.badges}>
        <Badge tone="accent" label={certificationLabels[aircraft.certification]} />
      </Row>
    </>
  );
}

function KeyFigures({ aircraft }: AircraftProps): ReactNode {
  const stats = [
    { label: 'Cruise', value: aircraft.cruiseKt, unit: 'kt' },
    { label: 'Stall', value: aircraft.stallKt, unit: 'kt' },
    { label: 'Range', value: aircraft.rangeNm, unit: 'NM' },
    { label: 'Ceiling', value: aircraft.ceilingFt, unit: 'ft' },
  ].flatMap(({ value, ...stat }) =>
    value === null ? [] : { ...stat, value: formatNumber(value) },
  );
  if (stats.length === 0) return null;
  return (
    <Column gap="sm">
      <StatRow>
        {stats.map((stat) => (
          <Stat key={stat.label} {...stat} />
        ))}
      </StatRow>
      <Text variant="footnote" color="textSecondary">
        {joinFacts('Typical figures, not for flight planning', aircraft.typicalCondition)}
      </Text>
    </Column>
  );
}

export function AircraftHero({ aircraft }: AircraftProps): ReactNode {
  const { registration, configuration, spanFt, lengthFt } = aircraft;
  const drawingWidth = useWindowDimensions().width * DRAWING_WIDTH_FRACTION;
  return (
    <Hero style={styles.hero}>
      <Row gap="sm">
        <Column fill>
          {registration ? (
            <RegistrationTitle aircraft={aircraft} registration={registration} />
          ) : (
            <ModelTitle aircraft={aircraft} />
          )}
        </Column>
        <AircraftDrawing
          configuration={configuration}
          spanFt={spanFt}
          lengthFt={lengthFt}
          width={drawingWidth}
        />
      </Row>
      <KeyFigures aircraft={aircraft} />
    </Hero>
  );
}

const styles = StyleSheet.create({
  hero: { paddingTop: spacing.xs },
  badges: { marginTop: spacing.md },
});
