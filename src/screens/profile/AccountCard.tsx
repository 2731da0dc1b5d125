import { useState, type ReactNode } from 'react';

import { DisplayNameForm } from '@/components/DisplayNameForm';
import { useRequireSignIn, useSession } from '@/core/accounts/hooks';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { IconButton } from '@/ui/IconButton';
import { IconTile } from '@/ui/IconTile';
import { Column, Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';

export function AccountCard(): ReactNode {
  const { user } = useSession();
  const requireSignIn = useRequireSignIn();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Card>
      <Row gap="md">
        <IconTile icon="account-outline" tone={user ? 'accent' : 'neutral'} size={52} />
        <Column fill>
          <Text variant="heading">{user?.displayName ?? 'Not signed in'}</Text>
          <Text variant="caption" color="textSecondary" numberOfLines={user ? 1 : undefined}>
            {user?.email ?? 'You need an account only for listings and messages.'}
          </Text>
        </Column>
        {user && (
          <IconButton
            icon={isEditing ? 'close' : 'pencil-outline'}
            label={isEditing ? 'Cancel editing' : 'Edit name'}
            onPress={() => setIsEditing(!isEditing)}
          />
        )}
      </Row>
      {!user && <Button label="Sign in" onPress={() => requireSignIn()} />}
      {user && isEditing && (
        <DisplayNameForm
          initialName={user.needsDisplayName ? '' : user.displayName}
          submitLabel="Save name"
          onSaved={() => setIsEditing(false)}
        />
      )}
    </Card>
  );
}
