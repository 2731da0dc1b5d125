import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

/** Waits until the button is enabled, because a press on a disabled one is ignored. */
export async function pressButton(user, name) {
  await user.press(await screen.findByRole('button', { name, disabled: false }));
}

/** Presses Android's back button. renderApp installs the spy, and the navigator subscribes first. */
export async function pressBackButton() {
  const [, handleBackPress] = BackHandler.addEventListener.mock.calls[0];
  await act(async () => handleBackPress());
}
