export interface PickedFile {
  /** In bytes. Null when its provider does not report it. */
  size: number | null;
  /** Gives the app its own copy, in an existing directory. Call it at most once. */
  importTo(destinationUri: string): Promise<void>;
}

export interface PickedDirectory {
  /**
   * Copies a file into the directory under its own name. Resolves only after finding the complete
   * copy there, which says nothing about a cloud provider's later upload.
   */
  saveFile(sourceUri: string): Promise<void>;
}

/** The system's file browser. Both methods return null when the user cancels. */
export interface DocumentPicker {
  pickFile(): Promise<PickedFile | null>;
  pickDirectory(): Promise<PickedDirectory | null>;
}
