import { Directory, Paths } from 'expo-file-system';

/** Holds the PDF last shared, which the app that it went to may read at any time after. */
export const handoutFolder = () => new Directory(Paths.cache, 'handouts');

export function dropHandouts(): void {
  const folder = handoutFolder();
  if (folder.exists) folder.delete();
}
