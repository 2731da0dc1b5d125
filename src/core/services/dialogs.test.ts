import { Alert } from 'react-native';

import { nativeDialogs } from './dialogs';

const confirmation = { title: 'Delete?', message: 'This is permanent.', confirmLabel: 'Delete' };

test.each([
  ['Delete', true],
  ['Cancel', false],
])('pressing %s resolves to %s', async (label, expected) => {
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _message, buttons) =>
      buttons.find(({ text }) => text === label).onPress(),
    );

  expect(await nativeDialogs.confirmAction(confirmation)).toBe(expected);
});

test('dismissing the dialog resolves to false', async () => {
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _message, _buttons, options) => options.onDismiss());

  expect(await nativeDialogs.confirmAction(confirmation)).toBe(false);
});
