import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';

import { shareFile } from './shareFile';

const MARGIN = 42;
/** In points. The default is US Letter. Only iOS reads `margins`; Android takes the page's own. */
const A4 = { width: 595, height: 842, margins: { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN } };

/** Throws the error on, unless it is how iOS reports that the print dialog was closed. */
export function unlessDialogClosed(error: { code?: string }) {
  if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
}

/** Opens the print dialog for an HTML page. */
export async function printPage(html: string) {
  await printAsync({ html, ...A4 }).catch(unlessDialogClosed);
}

/** Shares an HTML page as a PDF. `name` has no extension. */
export async function sharePage(name: string, html: string) {
  const pdf = new File((await printToFileAsync({ html, ...A4 })).uri);
  const content = await pdf.bytes();
  pdf.delete();
  await shareFile({ name: `${name}.pdf`, mimeType: 'application/pdf', content });
}
