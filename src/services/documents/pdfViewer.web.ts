import { openBrowserAsync } from 'expo-web-browser';

import { documentFiles } from './documentFiles';
import { PDF_TYPE, type PdfViewer } from './pdf';

/** Wide enough for an A4 page. A phone's browser opens a tab instead. */
const WINDOW = { windowFeatures: { width: 900, height: 1000 } };
/** The viewer may read the address again to save or print. */
const VIEWING_MS = 10 * 60_000;

export const pdfViewer: PdfViewer = {
  prefersLink: false,
  canOpenNow: () => navigator.userActivation?.isActive !== false,
  openLink: (link) => openBrowserAsync(link, WINDOW),

  async openSaved(id) {
    const address = URL.createObjectURL(new Blob([await documentFiles.read(id)], { type: PDF_TYPE }));
    setTimeout(() => URL.revokeObjectURL(address), VIEWING_MS);
    await openBrowserAsync(address, WINDOW);
  },
};
