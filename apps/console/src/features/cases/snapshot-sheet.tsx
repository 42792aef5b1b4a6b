import { getCatalogueName, interests, type ContentSnapshot } from '@penpal/contract';
import type { ReactNode } from 'react';

/** A member's profile, post or letter. All of its text renders as plain text. */
export function SnapshotSheet({
  snapshot,
  caption,
}: {
  snapshot: ContentSnapshot;
  caption: ReactNode;
}) {
  const { content, photoDataUrl } = snapshot;
  return (
    <article className="paper sheet">
      <div className="stack">
        <div>
          <p className="postmark">{caption}</p>
          <p className="name">
            <bdi>{content.authorName}</bdi>
          </p>
        </div>
        {content.text ? (
          <p className="member-text letter">{content.text}</p>
        ) : (
          <p className="muted">This profile has no bio.</p>
        )}
        {content.question && (
          <div>
            <p className="postmark">Question for a first letter</p>
            <p className="member-text">{content.question}</p>
          </div>
        )}
        {content.interests.length > 0 && (
          <p className="muted">
            {content.interests.map((id) => getCatalogueName(interests, id)).join(' · ')}
          </p>
        )}
      </div>
      {photoDataUrl && <img className="stamp" src={photoDataUrl} alt="The member's portrait" />}
    </article>
  );
}
