import { shareFile } from './shareFile';

/** expo-print would print the app's own screen here, so the page gets a frame of its own. */
export async function printPage(html: string) {
  const frame = document.createElement('iframe');
  Object.assign(frame.style, { position: 'fixed', visibility: 'hidden' });
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });

  frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
  frame.contentWindow?.print();
}

/** A browser makes a PDF only in its print dialog, so the page is shared as it is. */
export const sharePage = (name: string, html: string) =>
  shareFile({ name: `${name}.html`, mimeType: 'text/html', content: html });
