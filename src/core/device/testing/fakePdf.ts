import type { FakeDisk, Platform } from './fakeDisk';

const RENDER_MS = 100;
const ANDROID_TIME_LIMIT_MS = 30_000;

/** Behaves as the source of react-native-html-to-pdf does. The "PDF" holds the HTML it was made from. */
export function createFakePdf(platform: Platform, disk: FakeDisk) {
  /** What goes wrong with each of the next renders. */
  const faults: ('load' | 'write' | 'empty')[] = [];
  let current: object | null = null;

  const generatePDF = jest.fn(async ({ html, fileName }) => {
    const android = platform === 'android';
    if (android && current) throw new Error('Another PDF conversion is currently in progress');
    if (android && (fileName.length < 3 || fileName.includes('/'))) throw new Error('Invalid fileName parameter');
    const render = (current = {});
    const fault = faults.shift();

    await new Promise(resolve => setTimeout(resolve, android && fault === 'load' ? ANDROID_TIME_LIMIT_MS : RENDER_MS));
    // iOS keeps only the latest call's promise, and has no handler for a page that fails to load.
    if (current !== render || (!android && fault === 'load')) return new Promise(() => {});
    current = null;
    if (android && (fault === 'load' || fault === 'write')) throw new Error('PDF conversion failed');

    const filePath = android ? `${disk.cache}/${fileName}8675309.pdf` : `${disk.temporary}/${fileName}.pdf`;
    if (fault !== 'write') disk.write(filePath, Buffer.from(fault === 'empty' ? '' : html));
    return { filePath };
  });

  return { library: { generatePDF }, faults };
}
