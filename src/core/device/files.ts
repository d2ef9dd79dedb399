import { exists, unlink } from '@dr.pogodin/react-native-fs';

export const folderOf = (path: string) => path.slice(0, path.lastIndexOf('/'));

/** Removes a file, or a folder and all that it holds. */
export async function removeIfPresent(path: string): Promise<void> {
  if (await exists(path)) await unlink(path);
}
