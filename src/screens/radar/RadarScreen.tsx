import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { TabScreen } from '@/components/TabScreen';
import { useIsForeground } from '@/core/deviceState';
import { useRadarSettings } from '@/db/radarSettings';
import { IconButton } from '@/ui/IconButton';
import { LightStatusBar } from '@/ui/LightStatusBar';
import { SchemeOverride } from '@/ui/theme';

import { LocationFallback } from './LocationFallback';
import { RadarOptionsSheet } from './RadarOptionsSheet';
import { ScopeSkeleton } from './ScopeSkeleton';
import { TrafficView } from './TrafficView';
import { useDeviceLocation } from './useDeviceLocation';

export function RadarScreen(): ReactNode {
  const isFocused = useIsFocused();
  const isVisible = useIsForeground() && isFocused;
  const settings = useRadarSettings();
  const location = useDeviceLocation(isVisible && settings?.airport === null);
  const center = settings?.airport ?? location.position;
  const [isListShown, setIsListShown] = useState(false);
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);
  const openOptions = (): void => setAreOptionsOpen(true);

  function renderContent(): ReactNode {
    if (!settings) return <ScopeSkeleton />;
    if (!center) {
      const isLocating = location.status === 'locating';
      return isLocating ? <ScopeSkeleton /> : <LocationFallback location={location} />;
    }
    return (
      <TrafficView
        // A new center starts without the previous one's targets, selection and heading.
        key={settings.airport?.identifier}
        center={center}
        settings={settings}
        isVisible={isVisible}
        isListShown={isListShown}
        onOpenOptions={openOptions}
      />
    );
  }

  const actions = center && (
    <>
      <IconButton
        icon={isListShown ? 'radar' : 'format-list-bulleted'}
        label={isListShown ? 'Show scope' : 'Show list'}
        onPress={() => setIsListShown(!isListShown)}
      />
      <IconButton icon="tune-variant" label="Radar options" onPress={openOptions} />
    </>
  );

  return (
    <SchemeOverride value="dark">
      <LightStatusBar />
      <TabScreen title="Radar" actions={actions}>
        {renderContent()}
      </TabScreen>
      {areOptionsOpen && settings && (
        <RadarOptionsSheet
          settings={settings}
          location={location}
          onClose={() => setAreOptionsOpen(false)}
        />
      )}
    </SchemeOverride>
  );
}
