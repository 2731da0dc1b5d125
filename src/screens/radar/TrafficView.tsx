import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '@/core/services';
import { RANGES_NM } from '@/core/traffic/filters';
import type { Position } from '@/core/traffic/geometry';
import { useUpdateRadarSettings, type RadarSettings } from '@/db/radarSettings';
import { playSelectionHaptic } from '@/ui/haptics';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { Column } from '@/ui/Stack';
import { spacing } from '@/ui/theme';

import { ScopeView } from './ScopeView';
import { StatusRow } from './StatusRow';
import { TrafficFooter } from './TrafficFooter';
import { TrafficList } from './TrafficList';
import { TrafficNotices } from './TrafficNotices';
import { useScopeUpdates } from './useScopeUpdates';
import { useTraffic } from './useTraffic';

const rangeSegments = RANGES_NM.map((rangeNm) => ({ value: rangeNm, label: `${rangeNm} NM` }));

type TrafficViewProps = {
  center: Position;
  settings: RadarSettings;
  /** Polling and the sensors run only while this is true. */
  isVisible: boolean;
  isListShown: boolean;
  onOpenOptions: () => void;
};

/** The traffic around one center, as a scope or as a list. */
export function TrafficView({
  center,
  settings,
  isVisible,
  isListShown,
  onOpenOptions,
}: TrafficViewProps): ReactNode {
  const { Compass } = useServices();
  const updateSettings = useUpdateRadarSettings();
  const { time, headingDeg, sensorHeadingDeg, rotationDeg } = useScopeUpdates(isVisible);
  const traffic = useTraffic({ center, filter: settings, time, isEnabled: isVisible });
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [needsCalibration, setNeedsCalibration] = useState(false);

  const contentProps = {
    traffic,
    headingDeg,
    selectedId,
    onSelect: (id: string | null) => {
      if (id !== null) playSelectionHaptic();
      setSelectedId(id);
    },
  };

  const controls = (
    <Column gap="xs" style={styles.controls}>
      <SegmentedControl
        label="Range"
        segments={rangeSegments}
        value={settings.rangeNm}
        onChange={(rangeNm) => updateSettings({ rangeNm })}
      />
      <StatusRow traffic={traffic} rotationDeg={rotationDeg} headingDeg={headingDeg} />
      <TrafficNotices traffic={traffic} settings={settings} onOpenOptions={onOpenOptions} />
    </Column>
  );

  return (
    <>
      {isVisible && !settings.airport && (
        <Compass headingDeg={sensorHeadingDeg} onCalibrationChange={setNeedsCalibration} />
      )}
      {isListShown ? (
        <>
          {controls}
          <TrafficList {...contentProps} />
        </>
      ) : (
        <ScopeView
          {...contentProps}
          center={center}
          rangeNm={settings.rangeNm}
          rotationDeg={rotationDeg}
          controls={controls}
        />
      )}
      <TrafficFooter
        response={traffic.latestResponse}
        needsCalibration={needsCalibration && headingDeg !== null}
      />
    </>
  );
}

const styles = StyleSheet.create({ controls: { paddingHorizontal: spacing.lg } });
