import { restrictionKinds, type MemberNotice } from '@penpal/contract';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { FixedBar } from '../../ui/text';
import { layoutStyles, space } from '../../ui/theme';
import { wordingByNoticeKind } from './notice-wording';
import { useDismissedNotices, useNotices } from './use-notices';

const styles = StyleSheet.create({
  container: { paddingVertical: space.xs },
  actions: { margin: -space.sm },
});

function isAccountRestriction(notice: MemberNotice): boolean {
  return restrictionKinds.some((kind) => kind === notice.kind);
}

/**
 * Goes directly under a ScreenHeader, and renders nothing for an unrestricted member. A notice
 * about one post, letter or photo can be dismissed. A restriction on the account cannot.
 */
export function RestrictionNotice() {
  const { notices } = useNotices();
  const { dismissedIds, dismissNotice } = useDismissedNotices();
  if (!dismissedIds) return null;

  const notice =
    notices.find(isAccountRestriction) ?? notices.find(({ id }) => !dismissedIds.includes(id));
  if (!notice) return null;

  return (
    <View style={[layoutStyles.content, styles.container]}>
      <FixedBar>
        <Notice tone="warning" message={`${wordingByNoticeKind[notice.kind].title}.`}>
          <Row gap="sm" isWrapping style={styles.actions}>
            <Button
              label={notice.appealState === 'available' ? 'Read more or appeal' : 'Read more'}
              variant="quiet"
              onPress={() => router.push('/settings/notices')}
            />
            {!isAccountRestriction(notice) && (
              <Button label="Dismiss" variant="quiet" onPress={() => dismissNotice(notice.id)} />
            )}
          </Row>
        </Notice>
      </FixedBar>
    </View>
  );
}
