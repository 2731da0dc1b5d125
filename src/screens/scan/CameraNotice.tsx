import type { ReactNode } from 'react';

import { Button } from '@/ui/Button';
import { Card, CardList } from '@/ui/Card';
import { IconTile } from '@/ui/IconTile';
import { ListRow } from '@/ui/ListRow';
import { ScrollScreen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { Column } from '@/ui/Stack';
import { Text } from '@/ui/Text';

import { ScanBackdrop } from './ScanBackdrop';
import { TailNumberForm } from './TailNumberForm';
import type { ScanPhoto } from './useScanPhoto';

const noticesByReason = {
  undetermined: {
    icon: 'line-scan',
    title: 'Scan a tail number',
    message: 'Point the camera at an aircraft to look it up. We read the photo and don’t keep it.',
    actionLabel: 'Turn on camera',
  },
  denied: {
    icon: 'camera-off-outline',
    title: 'Camera access is off',
    message: 'Tailscope needs the camera to read a tail number. You can allow it in Settings.',
    actionLabel: 'Open Settings',
  },
  failed: {
    icon: 'camera-off-outline',
    title: 'The camera didn’t start',
    message: 'Another app may be using it.',
    actionLabel: 'Try again',
  },
} as const;

type CameraNoticeProps = {
  reason: keyof typeof noticesByReason;
  photo: ScanPhoto;
  onResolve: () => void;
  /** A secondary action. */
  children?: ReactNode;
};

export function CameraNotice({ reason, photo, onResolve, children }: CameraNoticeProps): ReactNode {
  const { icon, title, message, actionLabel } = noticesByReason[reason];
  return (
    <ScanBackdrop>
      <ScrollScreen>
        <Column align="center" gap="md" padding="lg">
          <IconTile icon={icon} size={72} />
          <Text role="heading" variant="subtitle" align="center">
            {title}
          </Text>
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        </Column>
        <Column gap="xs">
          <Button label={actionLabel} onPress={onResolve} />
          {children}
        </Column>
        <Section title="Without the camera">
          <Card>
            <TailNumberForm />
          </Card>
          <CardList>
            <ListRow
              leading={<IconTile icon="image-outline" />}
              title="Choose a photo"
              subtitle="Scan one from your library"
              onPress={photo.choosePhoto}
            />
          </CardList>
        </Section>
      </ScrollScreen>
    </ScanBackdrop>
  );
}
