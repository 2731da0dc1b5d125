import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Banner } from './Banner';
import { TextField } from './TextField';

const { announceForAccessibility } = AccessibilityInfo;

test('a field error is announced with its label', async () => {
  await render(<TextField label="Price" error="Enter a price." />);

  expect(announceForAccessibility).toHaveBeenCalledWith('Price: Enter a price.');
});

test.each([
  ['danger', [['Not saved\nTry again.']]],
  ['warning', []],
])('a %s banner makes the announcements %j', async (tone, expectedCalls) => {
  await render(<Banner tone={tone} icon="alert" title="Not saved" message="Try again." />);

  expect(announceForAccessibility.mock.calls).toEqual(expectedCalls);
});
