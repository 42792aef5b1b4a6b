import type { DailyPick } from '@penpal/contract';
import { router } from 'expo-router';
import { getInterestName, getLanguageName, getLifestyleTagName } from '../../ui/catalogue-names';
import { Tag } from '../../ui/chip';
import { Card, Row } from '../../ui/layout';
import { MemberText } from '../../ui/member-text';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { MemberHeading } from '../members/member-heading';

export function PickCard({ pick }: { pick: DailyPick }) {
  return (
    <Touchable role="link" onPress={() => router.push(`/members/${pick.id}`)}>
      <Card>
        <MemberHeading member={pick} stampWidth={60} />
        {pick.bio.trim() !== '' && <MemberText text={pick.bio} numberOfLines={3} />}
        <Row gap="sm" isWrapping>
          <Text variant="caption" color="pencil">
            You share
          </Text>
          {pick.sharedInterests.map((id) => (
            <Tag key={id} label={getInterestName(id)} color="wax" />
          ))}
          {pick.sharedLanguages.map((id) => (
            <Tag key={id} label={getLanguageName(id)} color="airmail" />
          ))}
          {pick.sharedLifestyleTags.map((id) => (
            <Tag key={id} label={getLifestyleTagName(id)} color="moss" />
          ))}
        </Row>
      </Card>
    </Touchable>
  );
}
