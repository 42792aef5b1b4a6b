import { describeError } from '../api/describe-error';

export function ErrorMessage({ error, id }: { error: Error | null; id?: string }) {
  if (!error) return null;
  return (
    <p id={id} role="alert" className="error">
      {describeError(error)}
    </p>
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
      <button onClick={() => void query.refetch()}>Try again</button>
    </div>
  );
}
