import type {
  ExternalFile,
  FilePicker,
  KeyValueStore,
  ShareSheet,
} from '@fernmile/mobile/src/shared/ports';

/** Survives a reload of the page, which is the preview's app restart. */
export const localStorageStore: KeyValueStore = {
  getItem: (key) => Promise.resolve(localStorage.getItem(key)),
  setItem: (key, value) => Promise.resolve(localStorage.setItem(key, value)),
  removeItem: (key) => Promise.resolve(localStorage.removeItem(key)),
};

function toExternalFile(file: File): ExternalFile {
  return {
    fileName: file.name,
    byteCount: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

export const browserFilePicker: FilePicker = {
  pickFile: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.addEventListener('change', () =>
        resolve(input.files?.[0] ? toExternalFile(input.files[0]) : null),
      );
      input.addEventListener('cancel', () => resolve(null));
      input.click();
    }),
  openFileUrl: (url) => Promise.reject(new Error(`A browser cannot open ${url}`)),
};

/** Shows shared text in a prompt, and saves a shared file as a download. */
export const browserShareSheet: ShareSheet = {
  shareText(message) {
    window.prompt('Shared text', message);
    return Promise.resolve();
  },
  shareFile({ fileName, mimeType, text }) {
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    return Promise.resolve();
  },
};
