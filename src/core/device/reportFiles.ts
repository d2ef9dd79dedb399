import { CachesDirectoryPath, copyFile, DocumentDirectoryPath, mkdir, moveFile } from '@dr.pogodin/react-native-fs';
import type { ReportFiles } from '../services';
import { safeFileName } from './fileName';
import { folderOf, removeIfPresent } from './files';
import { renderPdf } from './pdf';
import { sharePdf } from './shareSheet';

/** Holds the last file shared. It is cleared by the next share, as the receiving app may read it long after this one. */
const OUTBOX = `${CachesDirectoryPath}/outbox`;

const pathOf = (fileUri: string) => `${DocumentDirectoryPath}/${fileUri}`;

/** The recipient sees the file's name, so the file is first put in the outbox under its title. */
async function shareAs(title: string, source: string, transfer: typeof copyFile) {
  const path = `${OUTBOX}/${safeFileName(title)}.pdf`;
  await removeIfPresent(OUTBOX);
  await mkdir(OUTBOX);
  await transfer(source, path);
  await sharePdf(`file://${encodeURI(path)}`, title);
}

export const reportFiles: ReportFiles = {
  async save(id, html) {
    const fileUri = `reports/${id}.pdf`;
    const path = pathOf(fileUri);
    const rendered = await renderPdf(html);
    await mkdir(folderOf(path));
    // iOS will not move onto an existing file, which a retried save would meet.
    await removeIfPresent(path);
    await moveFile(rendered, path);
    return fileUri;
  },
  share: async (html, title) => shareAs(title, await renderPdf(html), moveFile),
  shareSaved: (fileUri, title) => shareAs(title, pathOf(fileUri), copyFile),
  remove: fileUri => removeIfPresent(pathOf(fileUri)),
};
