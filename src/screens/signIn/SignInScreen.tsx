import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DisplayNameForm } from '@/components/DisplayNameForm';
import { isSessionRefused } from '@/core/accounts/accountStore';
import { useAccountState, useAccountStore, useSession } from '@/core/accounts/hooks';
import { useAccessCompletion } from '@/core/accounts/useAccessCompletion';
import { IconButton } from '@/ui/IconButton';
import { ScrollScreen } from '@/ui/Screen';
import { Column, Row } from '@/ui/Stack';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { SignInStep } from './SignInStep';

export function SignInScreen(): ReactNode {
  const navigation = useNavigation();
  const store = useAccountStore();
  const paddingTop = useSafeAreaInsets().top;
  useAccessCompletion('SignIn');
  // Leaving after a 401 without signing in again signs the user out.
  useEffect(
    () => () => {
      if (isSessionRefused(store.getState())) store.updateCredentials({ session: null });
    },
    [store],
  );
  return (
    <Column fill style={{ paddingTop }}>
      <Row padding="xs">
        <IconButton icon="close" label="Close" color="text" onPress={navigation.goBack} />
      </Row>
      <ScrollScreen>
        <CurrentStep />
      </ScrollScreen>
    </Column>
  );
}

function CurrentStep(): ReactNode {
  const { user } = useSession();
  const hasSessionEnded = useAccountState(isSessionRefused);
  const [{ email, isCodeSent }, setProgress] = useState({
    email: user?.email ?? '',
    isCodeSent: false,
  });

  if (user?.needsDisplayName && !hasSessionEnded) {
    return (
      <SignInStep
        icon="card-account-details-outline"
        title="Choose a name"
        message="You’re signed in. You can change your name later in Profile."
      >
        <DisplayNameForm initialName="" submitLabel="Continue" />
      </SignInStep>
    );
  }
  if (isCodeSent) {
    return (
      <CodeStep email={email} onChangeEmail={() => setProgress({ email, isCodeSent: false })} />
    );
  }
  return (
    <EmailStep
      initialEmail={email}
      hasSessionEnded={hasSessionEnded}
      onCodeSent={(recipient) => setProgress({ email: recipient, isCodeSent: true })}
    />
  );
}
