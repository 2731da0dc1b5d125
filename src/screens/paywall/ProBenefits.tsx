import type { ReactNode } from 'react';

import type { IconName } from '@/ui/Icon';
import { IconTile } from '@/ui/IconTile';
import { Column, Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';

const benefits: { icon: IconName; title: string; subtitle: string }[] = [
  {
    icon: 'engine-outline',
    title: 'Engine, propeller and appliance directives',
    subtitle: 'With superseded and rescinded history',
  },
  {
    icon: 'clipboard-check-outline',
    title: 'Compliance reports',
    subtitle: 'Work offline in the hangar, export a PDF',
  },
  {
    icon: 'certificate-outline',
    title: 'Type certificate data',
    subtitle: 'Limits, weights and fuel from FAA sheets',
  },
];

export function ProBenefits(): ReactNode {
  return (
    <Column gap="md">
      {benefits.map(({ icon, title, subtitle }) => (
        <Row key={title} accessible gap="md">
          <IconTile icon={icon} />
          <Column fill>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          </Column>
        </Row>
      ))}
    </Column>
  );
}
