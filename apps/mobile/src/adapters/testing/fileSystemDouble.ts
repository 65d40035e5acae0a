// Stands in for expo-file-system on a real temporary directory, with the library's own pitfalls.
import fs from 'node:fs';
import path from 'node:path';

/** `tasks` holds the download tasks, which a test drives by hand. */
export const fileSystem = { documentPath: '', tasks: [] };

class Entry {
  constructor(...segments) {
    this.path = path.join(...segments.map((segment) => segment.path ?? segment));
  }

  get name() {
    return path.basename(this.path);
  }

  /** False for an entry of the other type. */
  get exists() {
    return (
      fs.existsSync(this.path) && fs.statSync(this.path).isDirectory() === this instanceof Directory
    );
  }

  /** Throws when the entry is missing. */
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

class Directory extends Entry {
  create({ intermediates, idempotent } = {}) {
    if (this.exists && !idempotent) throw new Error('The directory already exists');
    if (!this.exists) fs.mkdirSync(this.path, { recursive: intermediates });
  }

  list() {
    return fs
      .readdirSync(this.path, { withFileTypes: true })
      .map((child) => new (child.isDirectory() ? Directory : File)(this, child.name));
  }

  /** Nests this directory inside a destination that exists. */
  async move(destination) {
    const newPath = destination.exists ? path.join(destination.path, this.name) : destination.path;
    await fs.promises.rename(this.path, newPath);
    this.path = newPath;
  }
}

class File extends Entry {
  /** As on Android, the promise of a canceled task never settles. */
  static createDownloadTask(url, _destination, options) {
    const task = {
      url,
      ...options,
      isCanceled: false,
      cancel: () => (task.isCanceled = true),
      downloadAsync: () =>
        new Promise((resolve, reject) => Object.assign(task, { resolve, reject })),
    };
    fileSystem.tasks.push(task);
    return task;
  }

  /** As on a phone, and unlike the library's types, `null` for a missing file. */
  get size() {
    return this.exists ? fs.statSync(this.path).size : null;
  }

  text() {
    return fs.promises.readFile(this.path, 'utf8');
  }

  write(content) {
    fs.writeFileSync(this.path, content);
  }

  open() {
    const descriptor = fs.openSync(this.path);
    return {
      readBytes(byteCount) {
        const bytes = new Uint8Array(byteCount);
        return bytes.subarray(0, fs.readSync(descriptor, bytes));
      },
      close: () => fs.closeSync(descriptor),
    };
  }
}

export const expoFileSystem = {
  Directory,
  File,
  FileMode: { ReadOnly: 'r' },
  Paths: {
    get document() {
      return new Directory(fileSystem.documentPath);
    },
  },
};
