import type { Connection } from '@penpal/contract';
import { router } from 'expo-router';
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
import { Sheet } from '../../ui/sheet';
import { paceDescriptions } from '../letters/paces';
import { SafetySheet } from '../safety/safety-sheet';
import { FarewellSheet } from './farewell-sheet';
import { PaceSheet } from './pace-sheet';

export function ThreadMenu({ connection }: { connection: Connection }) {
  const { id, member, actions } = connection;
  const [openSheet, setOpenSheet] = useState<'menu' | 'pace' | 'farewell' | 'safety' | null>(null);
  const closeSheet = () => setOpenSheet(null);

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

            {actions.includes('end') && (
              <ListRow
                label="End correspondence"
                glyph={Hand}
                onPress={() => setOpenSheet('farewell')}
              />
            )}
            <ListRow
              label="Report or block"
              glyph={Flag}
              isDanger
              onPress={() => setOpenSheet('safety')}
            />
          </View>
        </Sheet>
      )}
      {openSheet === 'pace' && <PaceSheet connection={connection} onClose={closeSheet} />}
      {openSheet === 'farewell' && <FarewellSheet connection={connection} onClose={closeSheet} />}
      {openSheet === 'safety' && (
        <SafetySheet
          member={member}
          target={{ type: 'user', id: member.id }}
          onBlocked={() => router.dismissTo('/mailbox')}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
