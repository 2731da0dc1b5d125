import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { nativePdf } from './pdf';

const mockMoveFile = jest.fn();

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/Print/1.pdf' })),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((...parts) => ({
    uri: parts.join('/'),
    move: (destination, options) => mockMoveFile(parts.join('/'), destination.uri, options),
  })),
}));

beforeEach(() => nativePdf.sharePdf({ html: '<p>Report</p>', fileName: 'N12345.pdf' }));

test('the document is printed on US Letter', () => {
  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ html: '<p>Report</p>', width: 792, height: 612 }),
  );
});

test('the file replaces an earlier export of the same name', () => {
  expect(mockMoveFile).toHaveBeenCalledWith(
    'file:///cache/Print/1.pdf',
    'file:///cache/N12345.pdf',
    { overwrite: true },
  );
});

test('the share sheet receives the named file as a PDF', () => {
  expect(shareAsync).toHaveBeenCalledWith(
    'file:///cache/N12345.pdf',
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
});
