import { act, render } from '@testing-library/react-native';
import { watchHeadingAsync } from 'expo-location';
import { makeMutable, useAnimatedSensor } from 'react-native-reanimated';

import { RotationSensorCompass, SystemCompass } from './compass';

jest.mock('expo-location');
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated'),
  useAnimatedSensor: jest.fn(),
}));
jest.useFakeTimers();

const PREVIOUS_HEADING_DEG = 200;
const subscription = { remove: jest.fn() };

async function renderCompass(Compass, attitude = { yaw: 0, pitch: 0, roll: 0 }) {
  watchHeadingAsync.mockResolvedValue(subscription);
  useAnimatedSensor.mockReturnValue({ sensor: makeMutable(attitude) });
  const props = { headingDeg: makeMutable(PREVIOUS_HEADING_DEG), onCalibrationChange: jest.fn() };
  const { unmount } = await render(<Compass {...props} />);
  return { ...props, unmount };
}

async function emitReading(reading) {
  await act(() => {
    watchHeadingAsync.mock.lastCall[0]({ accuracy: 3, ...reading });
    jest.advanceTimersByTime(100);
  });
}

describe.each([
  ['SystemCompass', SystemCompass],
  ['RotationSensorCompass without a rotation sensor', RotationSensorCompass],
])('%s', (_name, Compass) => {
  test('accepts a negative true heading', async () => {
    const { headingDeg } = await renderCompass(Compass);

    await emitReading({ magHeading: 5, trueHeading: -7.5 });

    expect(headingDeg.get()).toBe(352.5);
  });

  test('keeps the heading and asks for calibration when the accuracy is low', async () => {
    const { headingDeg, onCalibrationChange } = await renderCompass(Compass);

    await emitReading({ magHeading: 5, trueHeading: 18, accuracy: 1 });

    expect(headingDeg.get()).toBe(18);
    expect(onCalibrationChange).toHaveBeenLastCalledWith(true);
  });

  test('has no heading if the subscription is refused', async () => {
    watchHeadingAsync.mockRejectedValueOnce(new Error('Location permission is required'));

    const { headingDeg } = await renderCompass(Compass);
    await act(() => jest.advanceTimersByTime(100));

    expect(headingDeg.get()).toBeNull();
  });

  test('unsubscribes when it is unmounted', async () => {
    const { unmount } = await renderCompass(Compass);

    await unmount();

    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });
});

test('RotationSensorCompass adds the declination to the rotation sensor’s heading', async () => {
  const facingEast = { yaw: -Math.PI / 2, pitch: 1.4, roll: 0 };
  const { headingDeg } = await renderCompass(RotationSensorCompass, facingEast);

  await emitReading({ magHeading: 270, trueHeading: 283 });

  expect(headingDeg.get()).toBeCloseTo(103);
});
