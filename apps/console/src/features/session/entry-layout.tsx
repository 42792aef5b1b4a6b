import type { ReactNode } from 'react';
import { PageHeading } from '../../ui/page-heading';

export function EntryLayout({ title, children }: { title: string; children: ReactNode }) {
  return (
    <main className="entry">
      <div className="paper airmail stack">
        <p className="postmark">Pen Pal Letter · Moderation</p>
        <PageHeading title={title} />
        {children}
      </div>
    </main>
  );
}
