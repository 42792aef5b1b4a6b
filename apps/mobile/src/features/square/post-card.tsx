import { countCharacters, type Post } from '@penpal/contract';
import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Feather from 'lucide-react-native/icons/feather';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { Button, IconButton } from '../../ui/button';
import { getInterestName } from '../../ui/catalogue-names';
import { Tag } from '../../ui/chip';
import { formatTimeAgo } from '../../ui/dates';
import { Row } from '../../ui/layout';
import { MemberText } from '../../ui/member-text';
import { Text } from '../../ui/text';
import { createStyles, fonts, layoutStyles, space, useIsWideLayout } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useOwnMember } from '../accounts/use-own-member';
import { MemberHeading } from '../members/member-heading';
import { PinnedPaper } from './pinned-paper';

const maxShortPostLength = 90;
/** Keeps a post made of line breaks from filling the board. */
const maxCollapsedLineCount = 18;

const useStyles = createStyles((colors) => ({
  shortText: { fontFamily: fonts.letterItalic, fontSize: 21, lineHeight: 31 },
  date: { marginLeft: 'auto' },
  actions: {
    justifyContent: 'space-between',
    marginHorizontal: -space.lg,
    paddingHorizontal: space.sm,
    paddingTop: space.xs,
    borderTopWidth: 1,
    borderColor: colors.rule,
  },
}));

function PostText({ text }: { text: string }) {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const lines = text.trim().split(/\r\n|[\r\n\u2028\u2029]/);
  const visibleLines = isExpanded ? lines : lines.slice(0, maxCollapsedLineCount);
  return (
    <>
      <MemberText
        selectable
        text={visibleLines.join('\n')}
        style={countCharacters(text) <= maxShortPostLength && styles.shortText}
      />
      {visibleLines.length < lines.length && (
        <Button label="Read the rest" variant="quiet" onPress={() => setIsExpanded(true)} />
      )}
    </>
  );
}

interface PostCardProps {
  post: Post;
  /** A profile names the author already. */
  isOnProfile?: boolean;
  onReport: (post: Post) => void;
  onDelete: (post: Post) => void;
}

export function PostCard({ post, isOnProfile, onReport, onDelete }: PostCardProps) {
  const styles = useStyles();
  const isWide = useIsWideLayout();
  const ownInterests = useOwnMember().interests;
  const { author, actions } = post;
  return (
    <PinnedPaper
      role="article"
      seed={parseInt(post.id.slice(-4), 16)}
      isStaggered={isWide && !isOnProfile}
    >
      {!isOnProfile && (
        <Touchable role="link" onPress={() => router.push(`/members/${author.id}`)}>
          <MemberHeading member={author} stampWidth={40} />
        </Touchable>
      )}
      <PostText text={post.text} />
      <Row gap="sm" isWrapping>
        {post.tags.map((tag) => (
          <Tag
            key={tag}
            label={getInterestName(tag)}
            color={ownInterests.includes(tag) ? 'wax' : 'pencil'}
          />
        ))}
        <Text variant="postmark" color="pencil" style={styles.date}>
          {formatTimeAgo(post.createdAt)}
        </Text>
      </Row>
      <Row style={styles.actions}>
        {actions.includes('write_about') && (
          <Button
            label="Write about this"
            variant="quiet"
            glyph={Feather}
            style={layoutStyles.shrink}
            onPress={() => router.push(`/write/${author.id}?postId=${post.id}`)}
          />
        )}
        {actions.includes('report') && (
          <IconButton
            label={`Report this post or block ${author.displayName}`}
            glyph={Ellipsis}
            onPress={() => onReport(post)}
          />
        )}
        {actions.includes('delete') && (
          <Button
            label="Delete post"
            variant="quiet"
            glyph={Trash}
            onPress={() => onDelete(post)}
          />
        )}
      </Row>
    </PinnedPaper>
  );
}
