import type { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { getExportDirectory } from '../../api/export-directory';

/** A5 in points. It is one point taller than the book's page, so rounding adds no blank page. */
const paperSize = { width: 420, height: 595 };

/** The print engine cannot read the app's files, so a font travels in the HTML as a data URL. */
export async function loadFontUrl(font: Asset): Promise<string> {
  const { localUri, name } = await font.downloadAsync();
  if (!localUri) throw new Error(`Font asset ${name} has no localUri after downloadAsync.`);
  return `data:font/ttf;base64,${await new File(localUri).base64()}`;
}

/** Renders `html` to a PDF and opens the share sheet, which can save or print it. */
export async function printBook(html: string): Promise<void> {
  // Android would otherwise apply the system's text size, and overfill the pages.
  const { uri } = await printToFileAsync({ html, ...paperSize, textZoom: 100 });
  const pdf = new File(getExportDirectory(), 'Letters.pdf');
  await new File(uri).move(pdf, { overwrite: true });
  await shareAsync(pdf.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}
