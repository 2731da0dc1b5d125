import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { AircraftDetail } from '@/core/api/generated';
import { summarizeMarketValue } from '@/core/market/format';
import { useMarketValueQuery } from '@/core/market/queries';
import { convertToSubjectParams } from '@/core/market/subject';

import { ActionTile } from './ActionTile';

export function MarketValueTile({ aircraft }: { aircraft: AircraftDetail }): ReactNode {
  const navigation = useNavigation();
  const { make, model, registration } = aircraft;
  const subject = { make, model, year: registration?.year ?? null };
  const { data: value } = useMarketValueQuery(subject);
  return (
    <ActionTile
      icon="chart-line"
      title="Market Value"
      subtitle={value ? summarizeMarketValue(value) : 'Asking prices'}
      onPress={() => navigation.navigate('MarketValue', convertToSubjectParams(subject))}
    />
  );
}
