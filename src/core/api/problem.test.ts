import { mockServer } from '@test/mockServer';

import { getHealth } from './generated';
import { getProblem } from './problem';

function requestProblem() {
  return getHealth().catch(getProblem);
}

test.each([
  [400, 'rejected'],
  [401, 'unauthorized'],
  [403, 'forbidden'],
  [404, 'notFound'],
  [429, 'rateLimited'],
  [503, 'server'],
])('status %d has the kind %s', async (status, kind) => {
  mockServer.onGet('/health').reply(status);

  expect(await requestProblem()).toMatchObject({ kind });
});

test('a network error has the kind unreachable', async () => {
  mockServer.onGet('/health').networkError();

  expect(await requestProblem()).toMatchObject({ kind: 'unreachable' });
});

test('a timeout has the kind timeout', async () => {
  mockServer.onGet('/health').timeout();

  expect(await requestProblem()).toMatchObject({ kind: 'timeout' });
});

test('the error body supplies the message, code and field errors', async () => {
  const body = {
    code: 'invalid_input',
    message: 'Enter a year',
    fieldErrors: { year: 'Enter a year' },
  };
  mockServer.onGet('/health').reply(422, body);

  expect(await requestProblem()).toMatchObject(body);
});

test('the message of a 401 does not ask for the sign-in that has followed it', async () => {
  mockServer.onGet('/health').reply(401, { message: 'Sign in to continue.' });

  expect((await requestProblem()).message).toBe('You had been signed out. Try again.');
});

test('a plain-text body gives the default message', async () => {
  mockServer.onGet('/health').reply(413, 'Content Too Large');

  expect(await requestProblem()).toMatchObject({
    message: 'That is too large to send.',
    code: null,
  });
});
