export interface FileDownloadOptions {
  url: string;
  headers: Record<string, string>;
  path: string;
  signal: AbortSignal;
  onProgress: (writtenBytes: number) => void;
}

export interface FileReader {
  /** Returns fewer bytes, or none, at the end of the file. */
  readBytes(maxByteCount: number): Promise<Uint8Array>;
  close(): void;
}

/** Every path is relative to the app's document directory, whose location can change. */
export interface FileStore {
  /** `null` when the file does not exist. */
  readText(path: string): Promise<string | null>;
  /** The parent directory must exist. Not atomic. */
  writeFile(path: string, content: string | Uint8Array): Promise<void>;
  openFile(path: string): FileReader;
  /** 0 when the file does not exist. */
  getFileSizeBytes(path: string): number;
  /** Creates missing parents; does nothing when the directory exists. */
  createDirectory(path: string): Promise<void>;
  /** Entry names; empty when the directory does not exist. */
  listDirectory(path: string): Promise<string[]>;
  /** `destinationPath` must not exist. */
  moveDirectory(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes a file or a whole directory; does nothing when `path` does not exist. */
  deletePath(path: string): Promise<void>;
  getAvailableBytes(): number;
  /** When it rejects, Android leaves the received bytes at `path`, and iOS leaves no file. */
  downloadFile(options: FileDownloadOptions): Promise<void>;
}
