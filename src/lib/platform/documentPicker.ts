export interface PickedDocument {
  uri: string;
  fileName: string;
}

export interface DocumentPicker {
  /** Returns `null` on cancel. The file is a temporary copy. */
  pickDocument(mimeTypes: string[]): Promise<PickedDocument | null>;
}
