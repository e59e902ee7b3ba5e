import { Directory, File, Paths } from 'expo-file-system';

/** It has a folder for each document, so that the file in it can carry a readable name. */
export const documentsFolder = () => new Directory(Paths.document, 'documents');

export function savedFile(id: string) {
  const [file] = new Directory(documentsFolder(), id).list();
  if (!(file instanceof File)) throw new Error('The document is not saved');
  return file;
}
