import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { CardList } from '@/ui/Card';
import { IconTile } from '@/ui/IconTile';
import { ListRow } from '@/ui/ListRow';
import { SchemeOverride } from '@/ui/theme';

export function ScanCard(): ReactNode {
  const navigation = useNavigation();
  return (
    <SchemeOverride value="dark">
      <CardList>
        <ListRow
          leading={<IconTile icon="camera-outline" size={52} />}
          title="Scan a tail number"
          titleVariant="headline"
          subtitle="Look up an aircraft from a photo"
          onPress={() => navigation.navigate('Scan')}
        />
      </CardList>
    </SchemeOverride>
  );
}
