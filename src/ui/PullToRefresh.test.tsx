import { act, render } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { setOnline } from '@test/renderApp';

import { PullToRefresh } from './PullToRefresh';

async function startPendingRefresh() {
  await render(<PullToRefresh onRefresh={() => new Promise(() => {})} />);
  await act(() => RefreshControl.latestRef.props.onRefresh());
}

function isRefreshing() {
  return RefreshControl.latestRef.props.refreshing;
}

test('an offline pull leaves no spinner', async () => {
  await setOnline(false);

  await startPendingRefresh();

  expect(isRefreshing()).toBe(false);
});

test('the spinner stops when the connection is lost', async () => {
  await startPendingRefresh();
  expect(isRefreshing()).toBe(true);

  await setOnline(false);

  expect(isRefreshing()).toBe(false);
});
