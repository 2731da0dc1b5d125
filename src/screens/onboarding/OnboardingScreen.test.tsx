import { screen } from '@testing-library/react-native';
import { requestForegroundPermissionsAsync } from 'expo-location';

import { renderApp } from '@test/renderApp';

jest.mock('expo-location');

test('the disclaimer covers a deep link until it is accepted', async () => {
  await renderApp({ path: 'search', isOnboarded: false });

  expect(await screen.findByRole('button', { name: 'I understand' })).toBeVisible();
  expect(screen.queryByRole('heading', { name: 'Search' })).toBeNull();
});

test('skipping the location request opens Search', async () => {
  const { user } = await renderApp({ isOnboarded: false });

  await user.press(await screen.findByRole('button', { name: 'I understand' }));
  await user.press(screen.getByRole('button', { name: 'Not now' }));

  expect(await screen.findByRole('heading', { name: 'Search' })).toBeVisible();
});

test('denying the location permission opens Search', async () => {
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  const { user } = await renderApp({ isOnboarded: false });

  await user.press(await screen.findByRole('button', { name: 'I understand' }));
  await user.press(screen.getByRole('button', { name: 'Allow location' }));

  expect(await screen.findByRole('heading', { name: 'Search' })).toBeVisible();
});
