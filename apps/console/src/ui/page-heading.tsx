import { useRef, type ReactNode } from 'react';
import { usePagePosition } from './use-page-position';

export function DocumentTitle({ title }: { title: string }) {
  return <title>{`${title} · Moderation · Pen Pal Letter`}</title>;
}

/** Sets the document title and takes the focus, so that a screen reader announces the new page. */
export function PageHeading({ title, children }: { title: string; children?: ReactNode }) {
  const headingRef = useRef<HTMLHeadingElement>(null);
  usePagePosition(headingRef);

  return (
    <div className="page-heading">
      <DocumentTitle title={title} />
      <h1 ref={headingRef} tabIndex={-1}>
        {title}
      </h1>
      {children && <div className="row">{children}</div>}
    </div>
  );
}
