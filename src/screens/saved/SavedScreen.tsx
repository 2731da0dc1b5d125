import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TabScreen } from '@/components/TabScreen';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { spacing } from '@/ui/theme';

import { SavedAircraftList } from './SavedAircraftList';
import { SavedListingList } from './SavedListingList';
import { SavedReportList } from './SavedReportList';

const segments = [
  { value: 'aircraft', label: 'Aircraft' },
  { value: 'listings', label: 'Listings' },
  { value: 'reports', label: 'Reports' },
] as const;

export function SavedScreen(): ReactNode {
  const [segment, setSegment] = useState<(typeof segments)[number]['value']>('aircraft');
  return (
    <TabScreen title="Saved">
      <View style={styles.segments}>
        <SegmentedControl
          label="Saved items"
          segments={segments}
          value={segment}
          onChange={setSegment}
        />
      </View>
      {segment === 'aircraft' && <SavedAircraftList />}
      {segment === 'listings' && <SavedListingList />}
      {segment === 'reports' && <SavedReportList />}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
