import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { AppState } from 'react-native';

import { createFileStore } from './fileStore';
import { fileSystem } from './testing/fileSystemDouble';

jest.mock(
  'expo-file-system',
  () => jest.requireActual('./testing/fileSystemDouble').expoFileSystem,
);

let fileStore;
beforeEach(async () => {
  fileSystem.documentPath = fs.mkdtempSync(path.join(tmpdir(), 'fernmile-test-'));
  fileStore = createFileStore();
  await fileStore.createDirectory('route/tiles');
  await fileStore.writeFile('route/tiles/1', 'abcde');
});
afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
  fs.rmSync(fileSystem.documentPath, { recursive: true });
});

describe('files', () => {
  it('are found after the document directory has moved', async () => {
    fs.renameSync(fileSystem.documentPath, `${fileSystem.documentPath}-moved`);
    fileSystem.documentPath += '-moved';

    expect(await fileStore.readText('route/tiles/1')).toBe('abcde');
  });

  it('are read in chunks, of which the last is short', async () => {
    const reader = fileStore.openFile('route/tiles/1');

    const chunks = [
      await reader.readBytes(3),
      await reader.readBytes(3),
      await reader.readBytes(3),
    ];
    reader.close();

    expect(chunks.map((chunk) => chunk.length)).toEqual([3, 2, 0]);
  });

  it('report their size', () => {
    expect(fileStore.getFileSizeBytes('route/tiles/1')).toBe(5);
  });

  it.each([
    ['readText', null],
    ['getFileSizeBytes', 0],
    ['listDirectory', []],
    ['deletePath', undefined],
  ])('%s accepts a missing path', async (methodName, expected) => {
    expect(await fileStore[methodName]('missing')).toEqual(expected);
  });

  it('let timers run between slow writes', async () => {
    let timeMs = 0;
    jest.spyOn(performance, 'now').mockImplementation(() => (timeMs += 20));
    const onTimeout = jest.fn();
    setTimeout(onTimeout, 0);

    await fileStore.writeFile('route/tiles/2', 'abcde');

    expect(onTimeout).toHaveBeenCalled();
  });
});

describe('a directory', () => {
  it('keeps its content when it is created again', async () => {
    await fileStore.createDirectory('route/tiles');

    expect(await fileStore.listDirectory('route/tiles')).toEqual(['1']);
  });

  it('moves with its content', async () => {
    await fileStore.moveDirectory('route', 'copy');

    expect(await fileStore.readText('copy/tiles/1')).toBe('abcde');
  });

  it('is not nested inside an existing destination', async () => {
    await fileStore.createDirectory('copy');

    await expect(fileStore.moveDirectory('route', 'copy')).rejects.toThrow('already exists');
  });

  it('is deleted with its content', async () => {
    await fileStore.deletePath('route');

    expect(await fileStore.listDirectory('')).toEqual([]);
  });
});

describe('a download', () => {
  let abortController;
  let onProgress;
  let outcome;
  let task;
  beforeEach(() => {
    jest.useFakeTimers();
    AppState.currentState = 'active';
    [abortController, onProgress, outcome] = [new AbortController(), jest.fn(), 'pending'];
    const request = { url: 'https://fernmile.example/a.zip', headers: {}, path: 'a.zip' };
    fileStore.downloadFile({ ...request, signal: abortController.signal, onProgress }).then(
      () => (outcome = 'complete'),
      (error) => (outcome = error.message),
    );
    task = fileSystem.tasks.at(-1);
  });

  async function getOutcomeAfter(durationMs) {
    await jest.advanceTimersByTimeAsync(durationMs);
    return outcome;
  }

  it('reports a bigint byte count as a number', () => {
    task.onProgress({ bytesWritten: 5n, totalBytes: -1 });

    expect(onProgress).toHaveBeenCalledWith(5);
  });

  it('rejects on an HTTP error', async () => {
    task.reject(new Error('HTTP 401'));

    expect(await getOutcomeAfter(0)).toBe('HTTP 401');
  });

  it("rejects on abort, although the task's promise never settles", async () => {
    abortController.abort();

    expect(await getOutcomeAfter(0)).toBe('The download was aborted');
  });

  it('is canceled after 30 s without data', async () => {
    await getOutcomeAfter(20_000);
    task.onProgress({ bytesWritten: 1 });
    expect(await getOutcomeAfter(29_000)).toBe('pending');

    expect([await getOutcomeAfter(1000), task.isCanceled]).toEqual([
      'No data arrived for 30 s',
      true,
    ]);
  });

  it('may wait for any time in the background', async () => {
    AppState.currentState = 'background';
    await getOutcomeAfter(600_000);

    task.resolve();

    expect(await getOutcomeAfter(0)).toBe('complete');
  });
});
