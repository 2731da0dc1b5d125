import { screen } from '@testing-library/react-native';
import {
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
} from 'expo-location';

import { mockServer } from '@test/mockServer';
import { advanceTime, listTrafficRequests, renderRadar } from '@test/radar';
import { setForeground } from '@test/renderApp';

jest.mock('expo-location');
jest.useFakeTimers();

const permission = { granted: false, canAskAgain: true };
const airport = {
  identifier: 'PAO',
  name: 'Palo Alto Airport',
  location: 'Palo Alto, California',
  lat: 37.46,
  lon: -122.11,
};

async function selectAirport(user) {
  mockServer.onGet('/airports').reply(200, { items: [airport] });
  await user.type(await screen.findByLabelText('Airport'), 'kpao');
  await user.press(await screen.findByRole('button', { name: /Palo Alto Airport/ }));
  await screen.findByText(/^Live/);
  // The worklets mock schedules with setTimeout(0), which fake timers delay by 1 ms inside a tick.
  // An unmount in that millisecond would unregister the frame callback before its registration.
  await advanceTime(1);
}

test('an airport centers a north-up scope', async () => {
  const { user, compass } = await renderRadar({ permission });

  await selectAirport(user);

  expect(listTrafficRequests()[0].params).toMatchObject({ lat: 37.45, lon: -122.1 });
  expect(screen.getByLabelText('North is up')).toBeVisible();
  expect(compass.props).toBeNull();
});

test('the airport is remembered after a restart', async () => {
  await selectAirport((await renderRadar({ permission })).user);
  await screen.unmount();

  await renderRadar({ permission });

  expect(await screen.findByText('Around PAO')).toBeVisible();
});

test('granting the permission opens the scope', async () => {
  const { user } = await renderRadar({ permission });
  requestForegroundPermissionsAsync.mockImplementation(async () => {
    getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  });

  await user.press(await screen.findByRole('button', { name: 'Use my location' }));

  expect(await screen.findByLabelText(/^Radar scope/)).toBeVisible();
});

test('a permanent denial leads to the system settings', async () => {
  const { user, services } = await renderRadar({
    permission: { granted: false, canAskAgain: false },
  });

  await user.press(await screen.findByRole('button', { name: 'Use my location' }));

  expect(services.openSettings).toHaveBeenCalledTimes(1);
});

test('a permission revoked in Settings stops the position watch and offers an airport', async () => {
  await renderRadar();
  await screen.findByText(/^Live/);
  await advanceTime(1);
  const positionSubscription = { remove: jest.fn() };
  watchPositionAsync.mockResolvedValue(positionSubscription);

  await setForeground(false);
  getForegroundPermissionsAsync.mockResolvedValue(permission);
  await setForeground(true);

  expect(await screen.findByText('Location is off')).toBeVisible();
  expect(positionSubscription.remove).toHaveBeenCalledTimes(1);
});
