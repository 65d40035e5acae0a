import { MAX_IMPORT_BYTES } from '@fernmile/contracts';
import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Clipboard, ExternalFile, FilePicker, ShareSheet } from '../shared/ports';

const SHARED_FILES_DIRECTORY_NAME = 'shared-files';
/** iOS copies a picked or opened file into a directory of the app whose name ends in `Inbox`. */
const IOS_INBOX_URL_PATTERN =
  /^file:.*\/Application\/[^/]+\/(Documents\/|tmp\/[^/]+-)Inbox\/[^/]+$/;

export const shareSheet: ShareSheet = {
  async shareText(message) {
    await Share.share({ message });
  },
  async shareFile({ fileName, mimeType, text }) {
    // The receiving app may read the file after the sheet closes, so the next call deletes it.
    const directory = new Directory(Paths.cache, SHARED_FILES_DIRECTORY_NAME);
    if (directory.exists) directory.delete();
    directory.create();
    const file = new File(directory, fileName);
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
};

export const clipboard: Clipboard = {
  readText: () => getStringAsync(),
  async writeText(text) {
    await setStringAsync(text);
  },
};

/** Reads at once, because another app's permission to read its file can end at any time. */
async function readExternalFile(file: File): Promise<ExternalFile> {
  const { name: fileName, size: byteCount } = file;
  const bytes = byteCount <= MAX_IMPORT_BYTES ? await file.bytes() : null;
  if (IOS_INBOX_URL_PATTERN.test(file.uri)) file.delete();
  return {
    fileName,
    byteCount,
    readBytes: () =>
      bytes
        ? Promise.resolve(bytes)
        : Promise.reject(new Error(`byteCount ${byteCount} exceeds ${MAX_IMPORT_BYTES}`)),
  };
}

export const filePicker: FilePicker = {
  async pickFile() {
    // No MIME type filter: providers label route files inconsistently, and the server checks content.
    const { result } = await File.pickFileAsync({ multipleFiles: false });
    return result && readExternalFile(result);
  },
  openFileUrl: async (url) => readExternalFile(new File(url)),
};
