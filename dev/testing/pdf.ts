import { extractText } from 'unpdf';

/** Returns each page's text, with every run of white space as one space. */
export async function readPdfPages(content: Uint8Array): Promise<string[]> {
  const { text } = await extractText(new Uint8Array(content));
  return text.map(pageText => pageText.replace(/\s+/g, ' '));
}
