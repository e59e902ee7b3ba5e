import type { SharedFile } from './shareFile';

/** Safari reads the file only once the seller has agreed to the download. */
const DOWNLOAD_WAIT_MS = 60_000;

function download(file: File) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_WAIT_MS);
}

/** A phone's browser opens the share sheet. A laptop's sheet cannot save a file, so there it is downloaded. */
export async function shareFile({ name, mimeType, content }: SharedFile) {
  const file = new File([content], name, { type: mimeType });
  const files = [file];
  if (!matchMedia('(pointer: coarse)').matches || !navigator.canShare?.({ files })) return download(file);

  await navigator.share({ files }).catch((error: DOMException) => {
    if (error.name !== 'AbortError') download(file);
  });
}

/** The page keeps no copy of what it shared. */
export async function removeSharedFile() {}
