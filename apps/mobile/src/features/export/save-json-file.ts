import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { getExportDirectory } from '../../api/export-directory';

export async function saveJsonFile(fileName: string, json: string): Promise<void> {
  const file = new File(getExportDirectory(), fileName);
  file.write(json);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}
