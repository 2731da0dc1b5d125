import { testUser } from '@test/fixtures/accounts';
import { buildMessage } from '@test/fixtures/messages';

import { buildTranscript } from './transcript';

test.each([
  ['five minutes later', { sentAt: '2027-01-05T20:05:00Z' }, false],
  ['over five minutes later', { sentAt: '2027-01-05T20:05:01Z' }, true],
  ['from the other participant', { senderId: testUser.id }, true],
])('grouping of a message that is followed by one %s', (_name, overrides, isLastOfGroup) => {
  const messages = [buildMessage(), buildMessage({ id: 2, ...overrides })];

  expect(buildTranscript(messages, [], testUser.id)).toMatchObject([
    { isLastOfGroup },
    { isLastOfGroup: true },
  ]);
});

test('a day starts at local midnight', () => {
  const times = ['2027-01-05T23:59:00Z', '2027-01-06T07:59:00Z', '2027-01-06T08:00:00Z'];
  const messages = times.map((sentAt, id) => buildMessage({ id, sentAt }));

  const rows = buildTranscript(messages, [], testUser.id);

  expect(rows.map((row) => row.isFirstOfDay)).toEqual([true, false, true]);
});

test('an unsent message that the server has appears once', () => {
  const message = buildMessage({ senderId: testUser.id });
  const unsentMessages = [message, { clientId: 'other', text: 'Next' }];

  const rows = buildTranscript([message], unsentMessages, testUser.id);

  expect(rows.map((row) => row.kind)).toEqual(['sent', 'unsent']);
});
