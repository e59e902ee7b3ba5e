import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface SharedFile {
  /** With its extension, as whoever receives it will see it. */
  name: string;
  mimeType: string;
  content: string | Uint8Array<ArrayBuffer>;
}

const sharedFolder = () => new Directory(Paths.cache, 'shared');

export async function removeSharedFile() {
  const folder = sharedFolder();
  if (folder.exists) folder.delete();
}

/** Opens the share sheet. Closing it without sharing is no failure. */
export async function shareFile({ name, mimeType, content }: SharedFile) {
  // The receiving app may read a file long after the sheet has closed, so it stays until the next one.
  await removeSharedFile();
  const folder = sharedFolder();
  folder.create();

  const file = new File(folder, name);
  file.create();
  file.write(content);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
