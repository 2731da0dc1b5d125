import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AircraftIcon } from '@/components/AircraftIcon';
import type { TrafficTarget } from '@/core/api/generated';
import { formatNumber, joinFacts } from '@/core/format';
import { describeAircraftType, describeStaleness, formatCallsign } from '@/core/traffic/format';
import { formatClockPosition, formatDirection } from '@/core/traffic/heading';
import type { TargetEstimate } from '@/core/traffic/tracking';
import { Divider } from '@/ui/Card';
import { IconButton } from '@/ui/IconButton';
import { ListRow, NoteRow } from '@/ui/ListRow';
import { Column, Row } from '@/ui/Stack';
import { Stat, StatRow } from '@/ui/Stat';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';

function RegistryLink({
  target: { registration, isPrivate },
}: {
  target: TrafficTarget;
}): ReactNode {
  const navigation = useNavigation();
  if (!registration) {
    const reason = isPrivate
      ? 'Identity withheld at the operator’s request.'
      : 'Not matched to a US registration.';
    return <NoteRow text={reason} />;
  }
  return (
    <ListRow
      title="Specs and directives"
      titleColor="accent"
      onPress={() => navigation.navigate('AircraftDetail', { aircraftId: registration.tailNumber })}
    />
  );
}

type TargetDetailsProps = {
  estimate: TargetEstimate;
  headingDeg: number | null;
  onClose: () => void;
};

export function TargetDetails({ estimate, headingDeg, onClose }: TargetDetailsProps): ReactNode {
  const { target, distanceNm, bearingDeg } = estimate;
  const callsign = formatCallsign(target);
  const tailNumber = target.registration?.tailNumber;
  const summary = joinFacts(
    tailNumber !== callsign && tailNumber,
    describeAircraftType(target),
    headingDeg !== null && formatClockPosition(bearingDeg, headingDeg),
    describeStaleness(estimate),
  );
  return (
    <>
      <Column gap="sm" style={styles.body}>
        <Row gap="md">
          <AircraftIcon configuration={target.registration?.model.configuration ?? 'unknown'} />
          <Column fill>
            <Text role="heading" variant="identifierHeading">
              {callsign}
            </Text>
            {summary ? (
              <Text variant="caption" color="textSecondary">
                {summary}
              </Text>
            ) : null}
          </Column>
          <IconButton icon="close" label="Close details" color="textSecondary" onPress={onClose} />
        </Row>
        <StatRow>
          {target.onGround && <Stat label="Altitude" value="Ground" />}
          {target.altitudeFt !== null && (
            <Stat label="Press. alt." value={formatNumber(target.altitudeFt)} unit="ft" />
          )}
          {target.groundSpeedKt !== null && (
            <Stat label="Speed" value={formatNumber(target.groundSpeedKt)} unit="kt" />
          )}
          <Stat label="Distance" value={formatNumber(distanceNm, 1)} unit="NM" />
          <Stat label="Bearing" value={formatDirection(bearingDeg)} unit="°T" />
        </StatRow>
      </Column>
      <Divider />
      <RegistryLink target={target} />
    </>
  );
}

const styles = StyleSheet.create({
  body: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingVertical: spacing.md },
});
