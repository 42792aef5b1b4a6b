import { isRefusal } from '@penpal/contract';
import { Link } from 'react-router';
import { Button } from './button';
import { ErrorMessage } from './error-message';
import { DocumentTitle, PageHeading } from './page-heading';

export function EmptyState({ title, hint }: { title: string; hint: string }) {
  return (
    <div className="paper placeholder">
      <p className="name">{title}</p>
      <p className="muted">{hint}</p>
    </div>
  );
}

interface PendingQuery {
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** The loading or error state of a query that has no data. */
export function QueryPlaceholder({ query }: { query: PendingQuery }) {
  if (!query.error) return <p className="placeholder muted">Loading…</p>;
  return (
    <div className="paper placeholder">
      <ErrorMessage error={query.error} />
      <Button onClick={() => void query.refetch()}>Try again</Button>
    </div>
  );
}

export function NotFoundPage() {
  return (
    <>
      <PageHeading title="There is no such page" />
      <div className="paper placeholder">
        <p className="muted">Check that the link is complete.</p>
        <Link to="/">Go to the queue</Link>
      </div>
    </>
  );
}

/** Replaces a page whose own heading depends on the data of `query`. */
export function PagePlaceholder({ title, query }: { title: string; query: PendingQuery }) {
  const { error } = query;
  if (isRefusal(error, 'not_found') || isRefusal(error, 'invalid_input')) return <NotFoundPage />;
  return (
    <>
      {error ? <PageHeading title={title} /> : <DocumentTitle title={title} />}
      <QueryPlaceholder query={query} />
    </>
  );
}
