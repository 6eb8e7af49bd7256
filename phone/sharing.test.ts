import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';
import { sharing } from './sharing';

/** The one folder's files by their URI, or null while there is no folder. */
let mockFiles = null;

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  Directory: class {
    constructor(parent, name) {
      this.uri = `${parent}/${name}`;
    }
    get exists() {
      return mockFiles !== null;
    }
    create() {
      mockFiles ??= new Map();
    }
    delete() {
      if (!this.exists) throw new Error('There is no such folder.');
      mockFiles = null;
    }
  },
  File: class {
    constructor(folder, name) {
      this.uri = `${folder.uri}/${name}`;
    }
    write(content, options) {
      mockFiles.set(this.uri, Buffer.from(content, options?.encoding).toString());
    }
  },
}));

const CSV = { name: 'putts.csv', mimeType: 'text/csv', text: 'hole,sg' };

function lastShared() {
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  return { name: uri.split('/').at(-1), mimeType, text: mockFiles?.get(uri) };
}

beforeEach(() => {
  mockFiles = null;
  captureRef.mockResolvedValue(btoa('pixels'));
});

test('a view reaches the share sheet as a PNG file', async () => {
  await sharing.shareView({ current: {} });
  expect(lastShared()).toEqual({ name: 'borrowline.png', mimeType: 'image/png', text: 'pixels' });
});

test('text reaches the share sheet as a named file', async () => {
  await sharing.shareText(CSV);
  expect(lastShared()).toEqual(CSV);
});

test.each([
  ['image', () => sharing.shareView({ current: {} })],
  ['text', () => sharing.shareText(CSV)],
])('the copy of a shared %s can be removed', async (_kind, share) => {
  await share();
  await sharing.removeCopies();
  expect(lastShared().text).toBeUndefined();
});

test('removing copies works when nothing has been shared', async () => {
  await expect(sharing.removeCopies()).resolves.toBeUndefined();
});
