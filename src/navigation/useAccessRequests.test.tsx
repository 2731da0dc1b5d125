import { NavigationContainer, useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen, userEvent } from '@testing-library/react-native';

import { createAccountStore } from '@/core/accounts/accountStore';
import { AccountContext, useRequirePaidTier, useRequireSignIn } from '@/core/accounts/hooks';
import { useAccessCompletion } from '@/core/accounts/useAccessCompletion';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';
import { ToastProvider } from '@/ui/Toast';
import { createAccountServices } from '@test/account';
import { buildPurchase, buildSession } from '@test/fixtures/accounts';
import { pressButton } from '@test/pressButton';

import { useAccessRequests } from './useAccessRequests';

const Stack = createNativeStackNavigator();

describe.each([
  ['SignIn', useRequireSignIn, { session: buildSession() }],
  ['Paywall', useRequirePaidTier, { purchase: buildPurchase() }],
])('an action behind %s', (screenName, useRequireAccess, grantingCredentials) => {
  const action = jest.fn();

  function OriginScreen() {
    const requireAccess = useRequireAccess();
    useAccessRequests(useNavigation());
    return (
      <Sheet title="Origin" onClose={jest.fn()}>
        <Button label="Run" onPress={() => requireAccess(action)} />
      </Sheet>
    );
  }

  function AccessScreen() {
    useAccessCompletion(screenName);
    return <Button label="Dismiss" onPress={useNavigation().goBack} />;
  }

  async function requestAction(credentials = {}) {
    const store = createAccountStore(createAccountServices(credentials).secureStorage, jest.fn());
    await render(
      <AccountContext value={store}>
        <NavigationContainer>
          <Stack.Navigator>
            <Stack.Screen name="Origin" component={OriginScreen} />
            <Stack.Screen name={screenName} component={AccessScreen} />
          </Stack.Navigator>
        </NavigationContainer>
      </AccountContext>,
      { wrapper: ToastProvider },
    );
    await pressButton(userEvent, 'Run');
    return store;
  }

  test('runs at once for a user who has access', async () => {
    await requestAction(grantingCredentials);

    expect(action).toHaveBeenCalledTimes(1);
  });

  test('runs once when access is granted, and the screen closes', async () => {
    const store = await requestAction();
    expect(action).not.toHaveBeenCalled();

    await act(() => store.updateCredentials(grantingCredentials));

    expect(action).toHaveBeenCalledTimes(1);
    expect(screen.queryByRole('button', { name: 'Dismiss' })).toBeNull();
  });

  test('is dropped when the screen is dismissed', async () => {
    const store = await requestAction();
    await pressButton(userEvent, 'Dismiss');

    await act(() => store.updateCredentials(grantingCredentials));

    expect(action).not.toHaveBeenCalled();
  });

  test('hides the sheet from which it was requested until the screen closes', async () => {
    await requestAction();
    expect(screen.queryByText('Run', { includeHiddenElements: true })).toBeNull();

    await pressButton(userEvent, 'Dismiss');

    expect(await screen.findByRole('button', { name: 'Run' })).toBeVisible();
  });
});
