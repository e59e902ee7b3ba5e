import { startActivityAsync } from 'expo-intent-launcher';
import { openBrowserAsync } from 'expo-web-browser';

import { PDF_TYPE, type PdfViewer } from './pdf';
import { savedFile } from './savedFile';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

/** The in-app browser cannot open a file, so a saved one goes to the phone's PDF app. */
export const pdfViewer: PdfViewer = {
  prefersLink: false,
  canOpenNow: () => true,
  openLink: (link) => openBrowserAsync(link),
  openSaved: async (id) =>
    startActivityAsync('android.intent.action.VIEW', {
      data: savedFile(id).contentUri,
      type: PDF_TYPE,
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    }),
};
