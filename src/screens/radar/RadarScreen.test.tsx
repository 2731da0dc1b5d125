import { act, screen } from '@testing-library/react-native';
import { watchPositionAsync } from 'expo-location';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
  buildGroundTarget,
  buildTarget,
  buildTrafficResponse,
  formatServerTime,
  SERVER_TIME_MS,
} from '@test/fixtures/traffic';
import { mockServer } from '@test/mockServer';
import { advanceTime, listTrafficRequests, renderRadar } from '@test/radar';
import { setForeground, setOnline } from '@test/renderApp';

jest.mock('expo-location');
jest.useFakeTimers();

const MARKER_ID = 'marker-a061d9';

async function renderLiveRadar(options) {
  const radar = await renderRadar(options);
  await screen.findByText(/^Live/);
  return radar;
}

describe('scope', () => {
  test('shows the credit and the disclaimer', async () => {
    await renderLiveRadar();

    expect(screen.getByText(/adsb.lol contributors/)).toBeVisible();
    expect(screen.getByText('Not for navigation or collision avoidance')).toBeVisible();
  });

  test('marks simulated traffic', async () => {
    await renderRadar({ response: buildTrafficResponse([], { isSimulated: true }) });

    expect(await screen.findByText(/^Simulated/)).toBeVisible();
  });

  test.each([0, 5, -5])(
    'acceptance check 8: a record 70 s old is not drawn with the device clock off by %d min',
    async (offsetMinutes) => {
      jest.setSystemTime(SERVER_TIME_MS + offsetMinutes * 60_000);

      await renderLiveRadar({
        targets: [
          buildTarget({ icao24: 'current', seenAt: formatServerTime(-1) }),
          buildTarget({ icao24: 'expired', seenAt: formatServerTime(-70) }),
        ],
      });

      expect(screen.getByTestId('marker-current')).toBeVisible();
      expect(screen.queryByTestId('marker-expired')).toBeNull();
    },
  );

  test('is north-up without a heading', async () => {
    await renderLiveRadar();

    expect(screen.getByLabelText('North is up')).toHaveTextContent(/N/);
  });

  test('turns with the heading without a render', async () => {
    const { compass } = await renderLiveRadar();
    const propsBeforeTurn = compass.props;

    await act(async () => {
      compass.props.headingDeg.set(90);
      await jest.advanceTimersByTimeAsync(300);
    });

    const [{ rotate }] =
      screen.getByTestId('rotating-layer').props.jestAnimatedStyle.value.transform;
    expect(parseFloat(rotate)).toBeLessThan(-45);
    expect(compass.props).toBe(propsBeforeTurn);
  });

  test('a tap near a marker opens its card', async () => {
    await renderLiveRadar({
      targets: [
        buildTarget({ distanceNm: 0.3, altitudeFt: -175, groundSpeedKt: 122, trackDeg: null }),
      ],
    });
    const [, { width }] = screen.getByLabelText(/^Radar scope/).props.style;

    await act(() =>
      fireGestureHandler(getByGestureTestId('scope-tap'), [
        { state: State.ACTIVE, x: width / 2, y: width / 2 },
      ]),
    );

    expect(screen.getByRole('heading', { name: 'N12345' })).toBeVisible();
    for (const text of ['-175 ft', 'Press. alt.', '122 kt', '0.3 NM', '090 °T']) {
      expect(screen.getByText(text)).toBeVisible();
    }
  });

  test.each([
    ['with a card open', /N12345/],
    ['in the list', 'Show list'],
  ])('the calibration hint is shown %s', async (_description, buttonName) => {
    const { user, compass } = await renderLiveRadar();
    await user.press(screen.getByRole('button', { name: buttonName }));

    await act(() => {
      compass.props.headingDeg.set(90);
      compass.props.onCalibrationChange(true);
    });

    expect(await screen.findByText(/Compass may be off/)).toBeVisible();
  });

  test('a row spells out its units for screen readers', async () => {
    await renderLiveRadar();

    expect(screen.getByLabelText('4.0 nautical miles')).toBeVisible();
    expect(screen.getByLabelText('bearing 090 true')).toBeVisible();
  });

  test('a private target has no registry link', async () => {
    const { user } = await renderLiveRadar({
      targets: [buildTarget({ isPrivate: true, callsign: null })],
    });

    await user.press(screen.getByRole('button', { name: /Private/ }));

    expect(screen.getByText(/Identity withheld/)).toBeVisible();
    expect(screen.queryByText('Specs and directives')).toBeNull();
  });

  test('the list is nearest first', async () => {
    const { user } = await renderLiveRadar({
      targets: [7, 2, 5].map((distanceNm) =>
        buildTarget({ icao24: `id${distanceNm}`, callsign: `UAL${distanceNm}`, distanceNm }),
      ),
    });

    await user.press(screen.getByRole('button', { name: 'Show list' }));

    const callsigns = (await screen.findAllByText(/^UAL/)).map(({ props }) => props.children);
    expect(callsigns).toEqual(['UAL2', 'UAL5', 'UAL7']);
  });
});

describe('filters', () => {
  test('a ground target is counted, and drawn on request', async () => {
    const { user } = await renderLiveRadar({ targets: [buildGroundTarget()] });
    expect(screen.getByText('1 on the ground')).toBeVisible();
    expect(screen.queryByTestId(MARKER_ID)).toBeNull();

    await user.press(screen.getByRole('button', { name: 'Show all' }));

    expect(await screen.findByTestId(MARKER_ID)).toBeVisible();
  });

  test('the altitude filter says how many targets it hides', async () => {
    const { user } = await renderLiveRadar();

    await user.press(screen.getByRole('button', { name: 'Radar options' }));
    await user.press(screen.getByRole('checkbox', { name: /Below 3,000 ft/ }));

    expect(await screen.findByText('1 filtered out')).toBeVisible();
    expect(screen.queryByTestId(MARKER_ID)).toBeNull();
  });
});

describe('polling', () => {
  test('sends a rounded position every 5 s', async () => {
    await renderLiveRadar();

    await advanceTime(11);

    expect(listTrafficRequests().map(({ params }) => params)).toEqual(
      Array(3).fill({ lat: 37.6, lon: -122.4, nm: 13 }),
    );
  });

  test('does not overlap a slow request', async () => {
    await renderLiveRadar();
    mockServer.onGet('/traffic').reply(() => new Promise(() => {}));

    await advanceTime(16);

    expect(listTrafficRequests()).toHaveLength(2);
  });

  test.each([
    ['in the background', () => setForeground(false)],
    ['on another tab', (user) => user.press(screen.getByText('Search'))],
  ])('stops, with the sensors, %s', async (_description, hideScreen) => {
    const { user, compass, positionSubscription } = await renderLiveRadar();

    await hideScreen(user);
    await advanceTime(11);

    expect(listTrafficRequests()).toHaveLength(1);
    expect(compass.props).toBeNull();
    expect(positionSubscription.remove).toHaveBeenCalledTimes(1);
  });

  test('a marker dims and then expires while polls fail', async () => {
    await renderLiveRadar();
    mockServer.onGet('/traffic').networkError();

    await advanceTime(20);
    expect(screen.getByText('Traffic is delayed')).toBeVisible();
    expect(screen.getByTestId(MARKER_ID)).toHaveStyle({ opacity: 0.4 });

    await advanceTime(41);
    expect(screen.getByText('Traffic is unavailable')).toBeVisible();
    expect(screen.queryByTestId(MARKER_ID)).toBeNull();
  });

  test('a feed failure is not shown as an empty sky', async () => {
    await renderRadar({
      response: buildTrafficResponse([], { feedStatus: 'unavailable', updatedAt: null }),
    });

    expect(await screen.findByText('Traffic is unavailable')).toBeVisible();
    expect(screen.queryByText(/No traffic|0 airborne/)).toBeNull();
  });

  test('the error stays on screen while the next poll is in flight', async () => {
    const { user } = await renderLiveRadar();
    mockServer.onGet('/traffic').networkError();
    await user.press(screen.getByRole('radio', { name: '25 NM' }));
    await screen.findByText('Traffic is unavailable');
    mockServer.onGet('/traffic').reply(() => new Promise(() => {}));

    await advanceTime(6);

    expect(screen.getByText(/Can’t reach Tailscope/)).toBeVisible();
  });

  test('says when the device is offline', async () => {
    await renderLiveRadar();

    await setOnline(false);

    expect(screen.getByText("You're offline")).toBeVisible();
  });
});

test('the airport field appears if there is no position after 15 s', async () => {
  await renderRadar({ position: null });

  await advanceTime(17);

  expect(screen.getByText('Can’t find your position')).toBeVisible();
  expect(screen.getByLabelText('Airport')).toBeVisible();
});

test.each([
  [1, true],
  [6, false],
])(
  'after %d min in the background, the previous position is used: %s',
  async (minutes, expected) => {
    const { positionSubscription } = await renderLiveRadar();
    await setForeground(false);
    jest.setSystemTime(Date.now() + minutes * 60_000);
    watchPositionAsync.mockResolvedValue(positionSubscription);

    await setForeground(true);

    expect(screen.queryByLabelText(/^Radar scope/) !== null).toBe(expected);
  },
);
