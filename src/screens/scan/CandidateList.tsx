import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { AircraftIcon } from '@/components/AircraftIcon';
import { DatasetNotice } from '@/components/DatasetNotice';
import { RegistrationStatusBadge } from '@/components/RegistrationStatusBadge';
import { formatAircraftName } from '@/core/aircraft/format';
import type { ScanCandidate, ScanResult } from '@/core/api/generated';
import { describeDataset } from '@/core/datasets';
import { CardList } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { IconButton } from '@/ui/IconButton';
import { IconTile } from '@/ui/IconTile';
import { Column, Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

type CandidateListProps = { result: ScanResult; onEdit: (tailNumber: string) => void };

export function CandidateList({ result, onEdit }: CandidateListProps): ReactNode {
  const { candidates, dataset } = result;
  const title = candidates.length === 0 ? 'No tail number found' : 'Tap the aircraft you see';
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  if (candidates.length === 0) {
    return (
      <EmptyState
        tone="neutral"
        icon="image-search-outline"
        title={title}
        message="Get closer and face the side of the aircraft. Only US N-numbers can be read."
      />
    );
  }
  return (
    <>
      <Column>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {describeDataset(dataset)}
        </Text>
      </Column>
      <CardList>
        {candidates.map((candidate) => (
          <CandidateRow
            key={candidate.tailNumber}
            candidate={candidate}
            isRegistryLoaded={dataset.state !== 'not_loaded'}
            onEdit={() => onEdit(candidate.tailNumber)}
          />
        ))}
      </CardList>
      <DatasetNotice dataset={dataset} />
    </>
  );
}

type CandidateRowProps = {
  candidate: ScanCandidate;
  isRegistryLoaded: boolean;
  onEdit: () => void;
};

function CandidateRow({ candidate, isRegistryLoaded, onEdit }: CandidateRowProps): ReactNode {
  const navigation = useNavigation();
  const { tailNumber, registration } = candidate;
  const missingRecordText = isRegistryLoaded
    ? 'Not in the FAA registry'
    : 'Registration not checked';

  function openAircraft(): void {
    navigation.navigate('AircraftDetail', { aircraftId: tailNumber });
  }

  return (
    <Row style={styles.row}>
      <Touchable onPress={registration ? openAircraft : onEdit} style={styles.link}>
        <Row gap="md" padding="md">
          {registration ? (
            <AircraftIcon configuration={registration.model.configuration} size={48} />
          ) : (
            <IconTile icon="help" tone="neutral" size={48} />
          )}
          <Column fill>
            <Row wrap style={styles.titleLine}>
              <Text variant="identifierHeading">{tailNumber}</Text>
              {registration && <RegistrationStatusBadge status={registration.status} />}
            </Row>
            <Text color="textSecondary">
              {registration
                ? formatAircraftName(registration.model, registration.year)
                : missingRecordText}
            </Text>
          </Column>
        </Row>
      </Touchable>
      <IconButton icon="pencil-outline" label={`Edit ${tailNumber}`} onPress={onEdit} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: spacing.xs },
  link: { flex: 1 },
  titleLine: { columnGap: spacing.sm },
});
