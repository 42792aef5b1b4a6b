import type { Post } from '@penpal/contract';
import { useState, type ComponentProps } from 'react';
import { PagedList } from '../../ui/list';
import { openSafetySheet } from '../safety/safety-sheet-host';
import { DeletePostSheet } from './delete-post-sheet';
import { PostCard } from './post-card';

type PagedPostListProps = ComponentProps<typeof PagedList<Post>>;

interface PostListProps extends Omit<PagedPostListProps, 'renderItem' | 'estimatedItemSize'> {
  isOnProfile?: boolean;
  onAuthorBlocked?: () => void;
}

export function PostList({ isOnProfile, onAuthorBlocked, ...listProps }: PostListProps) {
  // Held here, because a virtualised row can unmount while its sheet is open.
  const [postToDelete, setPostToDelete] = useState<Post | null>(null);

  function reportPost({ id, author }: Post) {
    openSafetySheet({ member: author, target: { type: 'post', id }, onBlocked: onAuthorBlocked });
  }

  return (
    <>
      <PagedList
        {...listProps}
        estimatedItemSize={200}
        renderItem={(post) => (
          <PostCard
            post={post}
            isOnProfile={isOnProfile}
            onReport={reportPost}
            onDelete={setPostToDelete}
          />
        )}
      />
      {postToDelete && (
        <DeletePostSheet postId={postToDelete.id} onClose={() => setPostToDelete(null)} />
      )}
    </>
  );
}
