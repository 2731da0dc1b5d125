import { screen } from '@testing-library/react-native';

/** Waits until the button is enabled, because a press on a disabled one is ignored. */
export async function pressButton(user, name) {
  await user.press(await screen.findByRole('button', { name, disabled: false }));
}
