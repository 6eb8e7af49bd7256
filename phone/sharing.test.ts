import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';
import { sharing } from './sharing';

const mockFiles = new Map();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    constructor(folder, name) {
      this.uri = `${folder}/${name}`;
    }
    write(text) {
      mockFiles.set(this.uri, text);
    }
  },
}));

test('a view reaches the share sheet as a PNG file', async () => {
  const view = { current: {} };
  captureRef.mockResolvedValue('file:///cache/card.png');
  await sharing.shareView(view);
  expect(captureRef).toHaveBeenCalledWith(view, { format: 'png', result: 'tmpfile' });
  expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/card.png', { mimeType: 'image/png' });
});

test('text reaches the share sheet as a named file', async () => {
  await sharing.shareText({ name: 'putts.csv', mimeType: 'text/csv', text: 'hole,sg' });
  expect(mockFiles.get('file:///cache/putts.csv')).toBe('hole,sg');
  expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/putts.csv', { mimeType: 'text/csv' });
});
