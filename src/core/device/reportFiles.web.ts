import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { ReportFiles } from '../services';
import { printHtml } from './printDialog.web';

const savedPages = createAsyncStorage('reports');

/** A browser makes a PDF only through its print dialog, so it is the HTML that is kept. */
export const reportFiles: ReportFiles = {
  async save(id, html) {
    const fileUri = `reports/${id}.html`;
    await savedPages.setItem(fileUri, html);
    return fileUri;
  },
  share: printHtml,
  async shareSaved(fileUri, title) {
    const html = await savedPages.getItem(fileUri);
    if (html === null) throw new Error('The saved report is no longer in this browser.');
    await printHtml(html, title);
  },
  remove: fileUri => savedPages.removeItem(fileUri),
};
