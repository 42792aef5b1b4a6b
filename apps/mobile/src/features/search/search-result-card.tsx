import type { SearchResult } from '@penpal/contract';
import { router } from 'expo-router';
import { View } from 'react-native';
import { formatDate } from '../../ui/dates';
import { Card, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { layoutStyles, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { Stamp } from '../styles/stamp';

export function SearchResultCard({ result }: { result: SearchResult }) {
  const { excerpt, excerptStart, matchStart, matchEnd } = result;
  const sliceExcerpt = (start: number, end = Infinity) =>
    excerpt.slice(start - excerptStart, end - excerptStart).replace(/\s+/g, ' ');
  const params = {
    id: result.connectionId,
    cursor: result.threadCursor,
    letterId: result.id,
    matchStart,
    matchEnd,
  };
  return (
    <Touchable role="link" onPress={() => router.push({ pathname: '/letters/[id]', params })}>
      <Card>
        <Row>
          <Stamp member={result.member} width={40} />
          <View style={layoutStyles.fill}>
            <Text variant="heading">
              {result.isMine ? 'To' : 'From'} {result.member.displayName}
            </Text>
            <Text variant="postmark" color="pencil">
              {formatDate(result.createdAt)}
            </Text>
          </View>
        </Row>
        <Text variant="prose" numberOfLines={4}>
          {excerptStart > 0 && '…'}
          {sliceExcerpt(excerptStart, matchStart)}
          <Text variant="prose" style={{ backgroundColor: useColors().highlight }}>
            {sliceExcerpt(matchStart, matchEnd)}
          </Text>
          {sliceExcerpt(matchEnd)}
        </Text>
      </Card>
    </Touchable>
  );
}
