import { printAsync } from 'expo-print';
import { openBrowserAsync } from 'expo-web-browser';

import { unlessDialogClosed } from '../printPage';
import type { PdfViewer } from './pdf';
import { savedFile } from './savedFile';

/** iOS. Its in-app browser cannot open a file, so without signal the print preview shows the pages. */
export const pdfViewer: PdfViewer = {
  prefersLink: true,
  canOpenNow: () => true,
  openLink: (link) => openBrowserAsync(link),
  openSaved: async (id) => printAsync({ uri: savedFile(id).uri }).catch(unlessDialogClosed),
};
