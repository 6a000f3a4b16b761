export interface ExportFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface FileExporter {
  /** Opens the share sheet on a phone, and starts a download in a browser. */
  exportFile(file: ExportFile): Promise<void>;
  /** Deletes the files that `exportFile` left in the app's own storage. */
  removeCopies?(): void;
}
