import { act, screen } from '@testing-library/react-native';
import { getForegroundPermissionsAsync, watchPositionAsync } from 'expo-location';
import { useEffect } from 'react';

import { buildTarget, buildTrafficResponse, CENTER } from './fixtures/traffic';
import { mockServer } from './mockServer';
import { renderApp } from './renderApp';

/** The test file must mock expo-location. `compass.props` is null while the compass is off. */
export async function renderRadar({
  targets = [buildTarget()],
  response = buildTrafficResponse(targets),
  permission = { granted: true },
  position = CENTER,
} = {}) {
  const positionSubscription = { remove: jest.fn() };
  getForegroundPermissionsAsync.mockResolvedValue(permission);
  watchPositionAsync.mockImplementation(async (_options, onPosition) => {
    if (position) onPosition({ coords: { latitude: position.lat, longitude: position.lon } });
    return positionSubscription;
  });
  mockServer.onGet('/traffic').reply(200, response);

  const compass = { props: null };
  const setCompassProps = (props) => void (compass.props = props);
  function Compass(props) {
    useEffect(() => {
      setCompassProps(props);
      return () => setCompassProps(null);
    }, [props]);
    return null;
  }

  const app = await renderApp({ path: 'radar', services: { Compass } });
  await screen.findByRole('heading', { name: 'Radar' });
  return { ...app, compass, positionSubscription };
}

/** Advances Jest's fake timers one second at a time, so that React renders between the timers. */
export async function advanceTime(seconds) {
  for (let second = 0; second < seconds; second++) {
    await act(() => jest.advanceTimersByTimeAsync(1000));
  }
}

export function listTrafficRequests() {
  return mockServer.history.get.filter(({ url }) => url === '/traffic');
}
