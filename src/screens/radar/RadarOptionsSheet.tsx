import type { ReactNode } from 'react';

import { toggleElement } from '@/core/collections';
import { ALTITUDE_BANDS, altitudeBandLabels, type AltitudeBand } from '@/core/traffic/filters';
import { useUpdateRadarSettings, type RadarSettings } from '@/db/radarSettings';
import { Button } from '@/ui/Button';
import { CardList } from '@/ui/Card';
import { ChoiceRow } from '@/ui/ListRow';
import { Section } from '@/ui/Section';
import { Sheet } from '@/ui/Sheet';

import { AirportSearch } from './AirportSearch';
import { AltitudeSwatch } from './AltitudeLegend';
import type { DeviceLocation } from './useDeviceLocation';

type RadarOptionsSheetProps = {
  settings: RadarSettings;
  location: DeviceLocation;
  onClose: () => void;
};

export function RadarOptionsSheet({
  settings: { airport, hiddenBands, isGroundVisible },
  location,
  onClose,
}: RadarOptionsSheetProps): ReactNode {
  const updateSettings = useUpdateRadarSettings();

  function toggleBand(band: AltitudeBand): void {
    updateSettings({ hiddenBands: toggleElement(hiddenBands, band) });
  }

  async function centerOnDevice(): Promise<void> {
    if (!(await location.requestAccess())) return;
    updateSettings({ airport: null });
    onClose();
  }

  return (
    <Sheet title="Radar options" onClose={onClose}>
      <Section title={`Centered on ${airport?.identifier ?? 'your location'}`}>
        <AirportSearch onSelect={onClose} />
        {airport && (
          <Button
            variant="secondary"
            icon="crosshairs-gps"
            label="Use my location"
            onPress={centerOnDevice}
          />
        )}
      </Section>
      <Section title="Show aircraft">
        <CardList>
          {[...ALTITUDE_BANDS].reverse().map((band) => (
            <ChoiceRow
              key={band}
              role="checkbox"
              title={altitudeBandLabels[band].full}
              isChecked={!hiddenBands.includes(band)}
              onPress={() => toggleBand(band)}
              trailing={<AltitudeSwatch band={band} />}
            />
          ))}
          <ChoiceRow
            role="checkbox"
            title="On the ground"
            isChecked={isGroundVisible}
            onPress={() => updateSettings({ isGroundVisible: !isGroundVisible })}
            trailing={<AltitudeSwatch band="none" />}
          />
        </CardList>
      </Section>
    </Sheet>
  );
}
