export const PDF_TYPE = 'application/pdf';

export interface Download {
  id: string;
  /** What another app calls the file. */
  name: string;
  link: string;
  signal: AbortSignal;
  /** Hears what share has arrived, or 0 if the size is unknown. */
  onProgress(fraction: number): void;
}

/** The documents that are saved on this phone, by id. */
export interface DocumentFiles {
  savedIds(): Promise<string[]>;
  /** Saves the whole PDF or nothing. A Wi-Fi login page in its place is refused. */
  download(download: Download): Promise<void>;
  read(id: string): Promise<Uint8Array<ArrayBuffer>>;
  removeAll(): Promise<void>;
}

export interface PdfViewer {
  /** Whether a saved document looks better from its link, while there is signal. */
  prefersLink: boolean;
  /** A browser opens a window only shortly after a tap. */
  canOpenNow(): boolean;
  openLink(link: string): Promise<unknown>;
  openSaved(id: string): Promise<unknown>;
}
