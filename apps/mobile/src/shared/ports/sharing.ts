export interface SharedFile {
  fileName: string;
  mimeType: string;
  text: string;
}

export interface ShareSheet {
  shareText(message: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
}

export interface Clipboard {
  readText(): Promise<string>;
  writeText(text: string): Promise<void>;
}

/** A file outside the app's own storage. */
export interface ExternalFile {
  fileName: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

export interface FilePicker {
  /** `null` when the user cancels. */
  pickFile(): Promise<ExternalFile | null>;
  /** Opens the `file:` or `content:` URL of an "Open with" request. */
  openFileUrl(url: string): Promise<ExternalFile>;
}
