import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { getExportDirectory } from '../../src/api/export-directory';
import { loadFontUrl, printBook } from '../../src/features/book/print-book';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function writeCacheFile(name, content) {
  const file = new File(Paths.cache, name);
  file.write(content);
  return file;
}

beforeEach(() => {
  printToFileAsync.mockImplementation(async ({ html }) => ({
    uri: writeCacheFile('print.pdf', `PDF of ${html}`).uri,
  }));
});

test('the share sheet gets the PDF of the latest export', async () => {
  await printBook('first');
  await printBook('second');

  expect(await new File(shareAsync.mock.lastCall[0]).text()).toBe('PDF of second');
});

test('the only copy of the PDF is in the export directory', async () => {
  await printBook('letters');

  expect(new File(Paths.cache, 'print.pdf').exists).toBe(false);
  expect(new File(getExportDirectory(), 'Letters.pdf').exists).toBe(true);
});

test('a font becomes a data URL', async () => {
  const localUri = writeCacheFile('font.ttf', 'glyphs').uri;

  const url = await loadFontUrl({ downloadAsync: async () => ({ localUri }) });

  expect(url).toBe(`data:font/ttf;base64,${btoa('glyphs')}`);
});
