import type { Connection } from '@penpal/contract';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import Hand from 'lucide-react-native/icons/hand';
import Hourglass from 'lucide-react-native/icons/hourglass';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import User from 'lucide-react-native/icons/user';
import { useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../ui/button';
import { ListRow } from '../../ui/list-row';
import { ErrorNotice } from '../../ui/notice';
import { Sheet } from '../../ui/sheet';
import { useExportBook } from '../book/use-export-book';
import { paceDescriptions } from '../letters/paces';
import { openSafetySheet } from '../safety/safety-sheet-host';
import { FarewellSheet } from './farewell-sheet';
import { PaceSheet } from './pace-sheet';

export function ThreadMenu({ connection }: { connection: Connection }) {
  const { id, member, actions } = connection;
  const [openSheet, setOpenSheet] = useState<'menu' | 'pace' | 'farewell' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const exportBook = useExportBook();

  function reportMember() {
    closeSheet();
    openSafetySheet({ member, target: { type: 'user', id: member.id } });
  }

  function openScreen(href: string) {
    closeSheet();
    router.push(href);
  }

  return (
    <>
      <IconButton label="More" glyph={Ellipsis} onPress={() => setOpenSheet('menu')} />
      {openSheet === 'menu' && (
        <Sheet title={member.displayName} onClose={closeSheet}>
          <View>
            {actions.includes('view_profile') && (
              <ListRow
                label="View profile"
                glyph={User}
                onPress={() => openScreen(`/members/${member.id}`)}
              />
            )}
            <ListRow
              label="Private note"
              glyph={NotebookPen}
              onPress={() => openScreen(`/notes/${id}`)}
            />
            {actions.includes('change_pace') && (
              <ListRow
                label="Pace"
                detail={paceDescriptions[connection.pace].name}
                glyph={Hourglass}
                onPress={() => setOpenSheet('pace')}
              />
            )}
            <ListRow
              label="Export as a book"
              detail={exportBook.isPending ? 'Binding your letters…' : undefined}
              glyph={BookOpen}
              isDisabled={exportBook.isPending}
              onPress={() => exportBook.mutate(id)}
            />
            {actions.includes('end') && (
              <ListRow
                label="End correspondence"
                glyph={Hand}
                onPress={() => setOpenSheet('farewell')}
              />
            )}
            <ListRow label="Report or block" glyph={Flag} isDanger onPress={reportMember} />
          </View>
          <ErrorNotice error={exportBook.error} />
        </Sheet>
      )}
      {openSheet === 'pace' && <PaceSheet connection={connection} onClose={closeSheet} />}
      {openSheet === 'farewell' && <FarewellSheet connection={connection} onClose={closeSheet} />}
    </>
  );
}
