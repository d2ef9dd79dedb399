import { extractText } from 'unpdf';

/** Prints a report to PDF, and gives the text of each page. */
export async function printedText(browser, html) {
  const page = await browser.newPage({ isMobile: false });
  await page.setContent(html);
  const pdf = await page.pdf({ preferCSSPageSize: true });
  await page.close();
  const { text } = await extractText(new Uint8Array(pdf));
  return text.map(words => words.replace(/\s+/g, ' '));
}
