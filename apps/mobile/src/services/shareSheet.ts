export interface SharedFile {
  uri: string;
  mimeType: 'image/jpeg' | 'application/pdf' | 'application/zip';
}

/** Neither platform reports whether the user shared or cancelled. */
export interface ShareSheet {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
}
