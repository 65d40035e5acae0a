import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { AppState } from 'react-native';

import type { FileDownloadOptions, FileStore } from '../shared/ports';

/** Writes and deletions block the JavaScript thread, so a series of them pauses this often. */
const TIME_SLICE_MS = 10;
/** An iOS background session waits for a connection indefinitely instead of failing. */
const STALL_TIMEOUT_S = 30;

type BlockingCallRunner = (blockingCall: () => unknown) => Promise<void>;

function createBlockingCallRunner(): BlockingCallRunner {
  let blockedMs = 0;
  return async (blockingCall) => {
    const startMs = performance.now();
    await blockingCall();
    blockedMs += performance.now() - startMs;
    if (blockedMs < TIME_SLICE_MS) return;
    blockedMs = 0;
    await new Promise<void>((resolve) => setTimeout(resolve, 0));
  };
}

/** Deletes from the leaves up, because one call for 20,000 tiles would block for seconds. */
async function deleteDirectory(
  directory: Directory,
  runBlockingCall: BlockingCallRunner,
): Promise<void> {
  for (const child of directory.list()) {
    if (child instanceof Directory) await deleteDirectory(child, runBlockingCall);
  }
  await runBlockingCall(() => directory.delete());
}

async function downloadFile(options: FileDownloadOptions): Promise<void> {
  const { url, headers, path, signal, onProgress } = options;
  let stalledS = 0;
  let stallTimer: ReturnType<typeof setInterval> | undefined;
  const task = File.createDownloadTask(url, new File(Paths.document, path), {
    headers,
    signal,
    onProgress: ({ bytesWritten }) => {
      stalledS = 0;
      // iOS can report a bigint.
      onProgress(Number(bytesWritten));
    },
  });
  // On Android the promise of a canceled task may never settle.
  const interruption = new Promise<never>((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('The download was aborted')));
    stallTimer = setInterval(() => {
      if (AppState.currentState === 'active') stalledS++;
      if (stalledS >= STALL_TIMEOUT_S) reject(new Error(`No data arrived for ${stalledS} s`));
    }, 1000);
  });
  try {
    await Promise.race([task.downloadAsync(), interruption]);
  } finally {
    clearInterval(stallTimer);
    task.cancel();
  }
}

export function createFileStore(): FileStore {
  const runBlockingCall = createBlockingCallRunner();
  return {
    async readText(path) {
      const file = new File(Paths.document, path);
      return file.exists ? file.text() : null;
    },

    writeFile: (path, content) =>
      runBlockingCall(() => new File(Paths.document, path).write(content)),

    openFile(path) {
      const handle = new File(Paths.document, path).open(FileMode.ReadOnly);
      return {
        readBytes: (maxByteCount) => Promise.resolve(handle.readBytes(maxByteCount)),
        close: () => handle.close(),
      };
    },

    getFileSizeBytes(path) {
      const file = new File(Paths.document, path);
      return file.exists ? file.size : 0;
    },

    createDirectory: (path) =>
      runBlockingCall(() =>
        new Directory(Paths.document, path).create({ intermediates: true, idempotent: true }),
      ),

    listDirectory(path) {
      const directory = new Directory(Paths.document, path);
      return Promise.resolve(directory.exists ? directory.list().map(({ name }) => name) : []);
    },

    async moveDirectory(sourcePath, destinationPath) {
      const destination = new Directory(Paths.document, destinationPath);
      // The library would nest the source inside an existing destination.
      if (destination.exists) throw new Error(`destinationPath ${destinationPath} already exists`);
      await new Directory(Paths.document, sourcePath).move(destination);
    },

    async deletePath(path) {
      const directory = new Directory(Paths.document, path);
      if (directory.exists) return deleteDirectory(directory, runBlockingCall);
      const file = new File(Paths.document, path);
      if (file.exists) file.delete();
    },

    getAvailableBytes: () => Paths.availableDiskSpace,
    downloadFile,
  };
}
