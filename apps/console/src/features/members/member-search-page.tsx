import type { MemberHistory } from '@penpal/contract';
import { Link, useLocation, useNavigate } from 'react-router';
import { callApi } from '../../api/call-api';
import { usePagedQuery } from '../../api/use-paged-query';
import { describeOutcomes, formatCount } from '../../ui/labels';
import { PageHeading } from '../../ui/page-heading';
import { PagedTable, type Column } from '../../ui/paged-table';
import { EmptyState } from '../../ui/placeholders';
import { SingleFieldForm } from '../../ui/single-field-form';
import { RelativeTime } from '../../ui/time';
import { describeCountry, MemberStatus } from '../cases/member-history-list';

const columns: Column<MemberHistory>[] = [
  {
    header: 'Name',
    renderCell: ({ id, displayName }) => (
      <Link className="row-link" to={`/members/${id}`}>
        {displayName}
      </Link>
    ),
  },
  { header: 'Country', renderCell: describeCountry },
  { header: 'Status', renderCell: (history) => <MemberStatus history={history} /> },
  {
    header: 'Cases against',
    hasInlineLabel: true,
    renderCell: (history) => describeOutcomes(history.casesAgainst),
  },
  {
    header: 'Joined',
    hasInlineLabel: true,
    renderCell: (history) => <RelativeTime value={history.joinedAt} />,
  },
];

function SearchResults({ query }: { query: string }) {
  const members = usePagedQuery(['members', query], (cursor) =>
    callApi('searchMembers', { query, cursor }),
  );
  return (
    <>
      <p role="status" className="caption">
        {members.data && `Showing ${formatCount(members.data.length, 'member')}`}
      </p>
      <PagedTable
        label="Members"
        query={members}
        columns={columns}
        emptyTitle="Nobody matches"
        emptyHint="Try the start of the name, or the whole email address."
      />
    </>
  );
}

export function MemberSearchPage() {
  const navigate = useNavigate();
  const location = useLocation();
  // In the history entry, not the URL, because the query can be an email address.
  const { query = '' } = (location.state ?? {}) as { query?: string };
  return (
    <>
      <PageHeading title="Members" />
      <SingleFieldForm
        key={query}
        label="Name, email address or member id"
        submitLabel="Look up"
        initialValue={query}
        inputProps={{ type: 'search', autoComplete: 'off' }}
        onSubmit={(value) =>
          void navigate('/members', { state: { query: value.trim() }, replace: true })
        }
      />
      {query ? (
        // The key makes a repeated search fetch again.
        <SearchResults key={location.key} query={query} />
      ) : (
        <EmptyState
          title="Find a member"
          hint="Enter the start of a name, a whole email address or an id. Each search is recorded in the audit log."
        />
      )}
    </>
  );
}
