import { exportSections } from '@penpal/contract';
import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import { callApi } from '../../api/call-api';
import { fetchAllItems } from '../../api/queries';
import { ListRow } from '../../ui/list-row';
import { ErrorNotice } from '../../ui/notice';
import { saveJsonFile } from './save-json-file';

async function downloadData(): Promise<void> {
  const data: Record<string, unknown> = { exportedAt: new Date().toISOString() };
  for (const section of exportSections) {
    const items = await fetchAllItems((cursor) => callApi('exportData', { section, cursor }));
    data[section] = section === 'account' ? items[0] : items;
  }
  await saveJsonFile('pen-pal-letter.json', JSON.stringify(data, null, 2));
}

export function DownloadDataRow() {
  const download = useMutation({ mutationFn: downloadData });
  return (
    <>
      <ListRow
        label="Download your data"
        detail={
          download.isPending
            ? 'Gathering everything…'
            : 'Your letters, posts and profile, as a JSON file.'
        }
        glyph={Download}
        isDisabled={download.isPending}
        onPress={download.mutate}
      />
      <ErrorNotice error={download.error} />
    </>
  );
}
