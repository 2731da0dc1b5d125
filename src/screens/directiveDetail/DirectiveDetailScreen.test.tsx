import { screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';

import { DIRECTIVE_DISCLAIMER } from '@/core/disclaimer';
import {
  buildDirectiveDetail,
  buildDirectiveSummary,
  buildSupersedureChain,
} from '@test/fixtures/directives';
import { mockServer } from '@test/mockServer';
import { renderApp } from '@test/renderApp';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({})) }));

const predecessor = buildDirectiveSummary({
  number: '87-20-03',
  status: 'superseded',
  supersededBy: '2011-10-09',
});
const supersedureChain = buildSupersedureChain(predecessor, buildDirectiveSummary());

async function renderDirective(overrides = {}, tier = 'free') {
  const directive = buildDirectiveDetail(overrides);
  mockServer.onGet(`/directives/${directive.id}`).reply(200, directive);
  const app = await renderApp({ path: `directives/${directive.id}`, tier });
  await screen.findByRole('heading', { name: directive.number });
  return app;
}

test('shows the summary, applicability, emergency badge and footer', async () => {
  await renderDirective({ summary: 'Inspect the rails.', isEmergency: true });

  expect(screen.getByText('Inspect the rails.')).toBeVisible();
  expect(screen.getByText('Models 172M and 172N, all serial numbers.')).toBeVisible();
  expect(screen.getByText('Emergency')).toBeVisible();
  expect(screen.getByText(DIRECTIVE_DISCLAIMER)).toBeVisible();
});

test('opens the official document in the browser', async () => {
  const { user } = await renderDirective();

  await user.press(screen.getByRole('button', { name: 'Official document' }));

  expect(openBrowserAsync).toHaveBeenCalledWith('https://drs.example/2011-10-09');
});

test.each([
  [null, 'This text isn’t available here'],
  ['Model 172N, serial numbers…', 'This text is cut short'],
])('warns when the applicability is %p', async (applicability, expectedWarning) => {
  await renderDirective({ applicability });

  expect(screen.getByText(expectedWarning)).toBeVisible();
});

test('expands a long regulatory text', async () => {
  const { user } = await renderDirective({
    fullText: `${'Inspect. '.repeat(100)}\nLast paragraph.`,
  });
  expect(screen.queryByText('Last paragraph.')).toBeNull();

  await user.press(screen.getByRole('button', { name: 'Show all' }));

  expect(screen.getByText('Last paragraph.')).toBeVisible();
});

test('the timeline opens a predecessor, which points to the current directive', async () => {
  mockServer
    .onGet(`/directives/${predecessor.id}`)
    .reply(200, buildDirectiveDetail({ ...predecessor, supersedureChain }));
  const { user } = await renderDirective({ supersedureChain }, 'pro');

  await user.press(screen.getByRole('button', { name: /87-20-03/ }));

  expect(await screen.findByText('Use 2011-10-09 instead.')).toBeVisible();
});

test('a predecessor opens the paywall for a free user', async () => {
  const { user } = await renderDirective({ supersedureChain });

  await user.press(screen.getByRole('button', { name: /87-20-03/ }));

  expect(await screen.findByRole('heading', { name: 'Tailscope Pro' })).toBeVisible();
});
