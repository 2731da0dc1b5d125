import type { ReactNode } from 'react';

import type { IconName } from '@/ui/Icon';
import { IconTile } from '@/ui/IconTile';
import { Column } from '@/ui/Stack';
import { Text } from '@/ui/Text';

type SignInStepProps = { icon: IconName; title: string; message: string; children: ReactNode };

export function SignInStep({ icon, title, message, children }: SignInStepProps): ReactNode {
  return (
    <>
      <IconTile icon={icon} size={56} />
      <Column gap="xs">
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text color="textSecondary">{message}</Text>
      </Column>
      {children}
    </>
  );
}
