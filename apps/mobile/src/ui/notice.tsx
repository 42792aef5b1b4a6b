import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { describeError } from '../api/error-messages';
import { Icon, type Glyph } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { createStyles, layoutStyles, radius, space } from './theme';
import { useAnnouncement } from './use-announcement';

interface NoticeProps {
  message: string;
  tone?: 'info' | 'warning' | 'error';
  glyph?: Glyph;
  /** Actions, shown under the message. */
  children?: ReactNode;
}

const useStyles = createStyles((colors) => ({
  notice: {
    flexDirection: 'row',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.paper,
  },
  urgentNotice: { borderColor: colors.wax },
  message: { fontSize: 16, lineHeight: 21 },
}));

export function Notice({ message, tone = 'info', glyph, children }: NoticeProps) {
  const styles = useStyles();
  const isUrgent = tone !== 'info';
  useAnnouncement(tone === 'error' ? message : undefined);
  return (
    <View style={[styles.notice, isUrgent && styles.urgentNotice]}>
      <Icon glyph={glyph ?? (isUrgent ? CircleAlert : Info)} color={isUrgent ? 'wax' : 'airmail'} />
      <Column gap="sm" style={layoutStyles.fill}>
        <Text role={tone === 'error' ? 'alert' : undefined} style={styles.message}>
          {message}
        </Text>
        {children}
      </Column>
    </View>
  );
}

/** Shows nothing while `error` is null. */
export function ErrorNotice({ error }: { error: unknown }) {
  return error ? <Notice tone="error" message={describeError(error)} /> : null;
}
