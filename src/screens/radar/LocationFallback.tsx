import type { ReactNode } from 'react';

import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { IconTile } from '@/ui/IconTile';
import { ScrollScreen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { Column, Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';

import { AirportSearch } from './AirportSearch';
import type { DeviceLocation } from './useDeviceLocation';

/** Shown when the scope has no center. The field is first so that the keyboard covers no result. */
export function LocationFallback({ location }: { location: DeviceLocation }): ReactNode {
  const isDenied = location.status === 'denied';
  return (
    <ScrollScreen>
      <Section title="Center on an airport">
        <AirportSearch />
      </Section>
      <Card>
        <Row gap="md" align="flex-start">
          <IconTile icon="crosshairs-off" />
          <Column fill gap="xs">
            <Text variant="headline">
              {isDenied ? 'Location is off' : 'Can’t find your position'}
            </Text>
            <Text color="textSecondary">
              {isDenied
                ? 'With your location, the scope centers on you and turns with your phone.'
                : 'Check that location services are on. The scope opens as soon as there’s a fix.'}
            </Text>
          </Column>
        </Row>
        {isDenied && (
          <Button variant="secondary" label="Use my location" onPress={location.requestAccess} />
        )}
      </Card>
    </ScrollScreen>
  );
}
