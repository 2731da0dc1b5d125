import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { watchDeviceState } from './deviceState';

test.each([
  [true, true],
  [false, false],
  [null, true],
])('with isConnected %s, isOnline is %s', (isConnected, expected) => {
  onlineManager.setOnline(!expected);
  watchDeviceState();
  const [listener] = NetInfo.addEventListener.mock.lastCall;

  listener({ isConnected });

  expect(onlineManager.isOnline()).toBe(expected);
});

test.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
])('in the app state %s, isFocused is %s', (state, expected) => {
  focusManager.setFocused(!expected);
  watchDeviceState();
  const [, listener] = AppState.addEventListener.mock.lastCall;

  listener(state);

  expect(focusManager.isFocused()).toBe(expected);
});

test('the returned function removes both listeners', () => {
  const stopWatching = watchDeviceState();

  stopWatching();

  expect(NetInfo.addEventListener.mock.results[0].value).toHaveBeenCalledTimes(1);
  expect(AppState.addEventListener.mock.results[0].value.remove).toHaveBeenCalledTimes(1);
});
