import { MAX_IMPORT_BYTES } from '@fernmile/contracts';
import { shareAsync } from 'expo-sharing';

import { filePicker, shareSheet } from './sharing';

/** Content by URL. */
const mockFiles = new Map();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(parent, ...names) {
      this.uri = [parent.uri ?? parent, ...names].join('/');
    }
    listUrls = () => [...mockFiles.keys()].filter((url) => url.startsWith(this.uri));
    get exists() {
      return this.listUrls().length > 0;
    }
    get size() {
      return mockFiles.get(this.uri).length;
    }
    create() {}
    write = (content) => mockFiles.set(this.uri, content);
    bytes = async () => mockFiles.get(this.uri);
    delete() {
      if (!this.exists || !this.uri.startsWith('file:'))
        throw new Error(`Cannot delete ${this.uri}`);
      for (const url of this.listUrls()) mockFiles.delete(url);
    }
  }
  return { File: Entry, Directory: Entry, Paths: { cache: 'file:///cache' } };
});

const BYTES = Uint8Array.of(1, 2, 3);

beforeEach(() => mockFiles.clear());

it('shares a file by its file URL, and keeps only the latest', async () => {
  await shareSheet.shareFile({ fileName: 'first.gpx', mimeType: 'text/xml', text: 'first' });
  await shareSheet.shareFile({ fileName: 'second.gpx', mimeType: 'text/xml', text: 'second' });

  const [sharedUrl] = shareAsync.mock.lastCall;
  expect([...mockFiles]).toEqual([[sharedUrl, 'second']]);
});

it("reads another app's file before the permission to read it ends", async () => {
  mockFiles.set('content://mail/42', BYTES);
  const file = await filePicker.openFileUrl('content://mail/42');

  mockFiles.clear();

  expect(await file.readBytes()).toEqual(BYTES);
});

it('reports the size of an oversized file without loading it', async () => {
  mockFiles.set('content://video/1', { length: MAX_IMPORT_BYTES + 1 });

  const file = await filePicker.openFileUrl('content://video/1');

  expect(file.byteCount).toBe(MAX_IMPORT_BYTES + 1);
  await expect(file.readBytes()).rejects.toThrow('exceeds');
});

it.each([
  ['file:///Application/ID/Documents/Inbox/ride.gpx', false],
  ['file:///Application/ID/tmp/app.fernmile-Inbox/ride.gpx', false],
  ['file:///iCloud/Inbox/ride.gpx', true],
])("deletes only the app's own copy: %s remains: %s", async (url, expectedToRemain) => {
  mockFiles.set(url, BYTES);

  await filePicker.openFileUrl(url);

  expect(mockFiles.has(url)).toBe(expectedToRemain);
});
