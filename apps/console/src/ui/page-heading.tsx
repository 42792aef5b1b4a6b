import { useEffect, useRef, type ReactNode } from 'react';

/** Sets the document title and takes the focus, so that a screen reader announces the new page. */
export function PageHeading({ title, children }: { title: string; children?: ReactNode }) {
  const headingRef = useRef<HTMLHeadingElement>(null);
  useEffect(() => {
    window.scrollTo(0, 0);
    const isTyping = document.activeElement instanceof HTMLInputElement;
    if (!isTyping) headingRef.current?.focus({ preventScroll: true });
  }, []);

  return (
    <div className="page-heading">
      <title>{`${title} · Moderation · Pen Pal Letter`}</title>
      <h1 ref={headingRef} tabIndex={-1}>
        {title}
      </h1>
      {children && <div className="row">{children}</div>}
    </div>
  );
}
