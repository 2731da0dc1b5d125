import { getLengthError, MAX_MESSAGE_LENGTH } from './validation';
import openApi from '../../../server/openapi.json';

test('the length limit equals the server’s', () => {
  const { text } = openApi.components.schemas.MessageCreate.properties;

  expect(MAX_MESSAGE_LENGTH).toBe(text.maxLength);
});

test('an emoji counts once, and surrounding whitespace does not count', () => {
  expect(getLengthError(` ${'🛩'.repeat(4000)}\n`)).toBeNull();
});

test('the error gives the excess length', () => {
  expect(getLengthError('x'.repeat(4001))).toBe('This message is 1 character too long.');
});
