import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { AircraftIcon } from '@/components/AircraftIcon';
import { RegistrationStatusBadge } from '@/components/RegistrationStatusBadge';
import { describeModel, formatAircraftName, formatModelTitle } from '@/core/aircraft/format';
import { splitMatches } from '@/core/aircraft/highlighting';
import type { ModelSummary, RegistrationSummary } from '@/core/api/generated';
import { ListRow } from '@/ui/ListRow';
import { Text } from '@/ui/Text';
import type { TextVariant } from '@/ui/typography';

type HighlightedTextProps = { text: string; queryText: string; variant: TextVariant };

function HighlightedText({ text, queryText, variant }: HighlightedTextProps): ReactNode {
  return splitMatches(text, queryText).map((segment, index) => (
    <Text key={index} variant={variant} color={segment.isMatch ? 'accent' : 'text'}>
      {segment.text}
    </Text>
  ));
}

type AircraftRowProps = ComponentProps<typeof ListRow> & { aircraftId: string };

/** A row that opens Aircraft Detail. */
export function AircraftRow({ aircraftId, ...rowProps }: AircraftRowProps): ReactNode {
  const navigation = useNavigation();
  return (
    <ListRow
      {...rowProps}
      onPress={() => {
        Keyboard.dismiss();
        navigation.navigate('AircraftDetail', { aircraftId });
      }}
    />
  );
}

type ModelRowProps = { model: ModelSummary; queryText?: string };

export function ModelRow({ model, queryText = '' }: ModelRowProps): ReactNode {
  return (
    <AircraftRow
      aircraftId={model.id}
      leading={<AircraftIcon configuration={model.configuration} />}
      title={
        <HighlightedText
          text={formatModelTitle(model)}
          queryText={queryText}
          variant="bodyStrong"
        />
      }
      subtitle={describeModel(model)}
    />
  );
}

type RegistrationRowProps = { registration: RegistrationSummary; queryText: string };

export function RegistrationRow({ registration, queryText }: RegistrationRowProps): ReactNode {
  const { tailNumber, model, year, status } = registration;
  return (
    <AircraftRow
      aircraftId={tailNumber}
      title={<HighlightedText text={tailNumber} queryText={queryText} variant="identifier" />}
      titleVariant="identifier"
      subtitle={formatAircraftName(model, year)}
      trailing={<RegistrationStatusBadge status={status} />}
    />
  );
}
