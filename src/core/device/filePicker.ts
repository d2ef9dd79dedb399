import { readFile, stat, unlink } from '@dr.pogodin/react-native-fs';
import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';
import { toByteArray } from 'base64-js';
import type { PickedFile } from '../services';
import { folderOf } from './files';

/** The picker's own address may belong to another app, so the file is read from a copy, in a folder of its own. */
async function copyToCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({ files: [{ uri, fileName: 'survey' }], destination: 'cachesDirectory' });
  if (copy.status === 'error') throw new Error(copy.copyError);
  return decodeURIComponent(copy.localUri);
}

async function readAndDiscard(copy: string): Promise<Uint8Array> {
  try {
    return toByteArray(await readFile(copy, 'base64'));
  } finally {
    await unlink(folderOf(copy));
  }
}

/** Any type of file is offered, since phones disagree about the type of a CSV and know none for a logger's export. */
export async function pickFile(): Promise<PickedFile | null> {
  try {
    const [{ uri, name, size }] = await pick();
    // Some Android providers give no size, and then only a copy can be measured.
    const copy = size === null ? await copyToCache(uri) : null;
    return {
      name: name ?? 'Survey',
      size: copy === null ? Number(size) : (await stat(copy)).size,
      // Android refuses to copy an empty file.
      read: async () => (size === 0 ? new Uint8Array() : readAndDiscard(copy ?? (await copyToCache(uri)))),
    };
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
}
