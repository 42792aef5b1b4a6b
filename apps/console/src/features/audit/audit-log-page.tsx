import type { AuditEntry } from '@penpal/contract';
import { Link, useSearchParams } from 'react-router';
import { callApi } from '../../api/call-api';
import { usePagedQuery } from '../../api/use-paged-query';
import { auditActionLabels, reasonLabels } from '../../ui/labels';
import { PageHeading } from '../../ui/page-heading';
import { PagedTable, type Column } from '../../ui/paged-table';
import { AbsoluteTime } from '../../ui/time';
import { UrlFilter, useUrlFilter } from '../../ui/url-filter';

const scopes = ['decisions'] as const;

function IdLink({ noun, path, id }: { noun: string; path: string; id: string | null }) {
  return (
    id && (
      <Link to={`${path}/${id}`}>
        {noun} <span className="id">{id.slice(0, 8)}</span>
      </Link>
    )
  );
}

const columns: Column<AuditEntry>[] = [
  { header: 'Time', renderCell: (entry) => <AbsoluteTime value={entry.createdAt} /> },
  { header: 'Moderator', renderCell: (entry) => entry.staffEmail },
  {
    header: 'Action',
    renderCell: ({ action, reason }) =>
      reason ? <strong>{auditActionLabels[action]}</strong> : auditActionLabels[action],
  },
  { header: 'Reason', renderCell: ({ reason }) => reason && reasonLabels[reason] },
  { header: 'Case', renderCell: (entry) => <IdLink noun="Case" path="/cases" id={entry.caseId} /> },
  {
    header: 'Member',
    renderCell: (entry) => <IdLink noun="Member" path="/members" id={entry.memberId} />,
  },
];

export function AuditLogPage() {
  const [searchParams] = useSearchParams();
  const memberId = searchParams.get('memberId') ?? undefined;
  const filters = { scope: useUrlFilter('scope', scopes), memberId };
  const entries = usePagedQuery(['audit-log', filters], (cursor) =>
    callApi('listAuditEntries', { ...filters, cursor }),
  );

  return (
    <>
      <PageHeading title="Audit log" />
      <div className="filters">
        <UrlFilter
          name="scope"
          label="Show"
          defaultLabel="All entries"
          values={scopes}
          labels={{ decisions: 'Decisions only' }}
        />
        <p className="muted">
          {memberId ? (
            <>
              About one member. <Link to="/audit-log">Show everyone</Link>
            </>
          ) : (
            'Entries cannot be changed or deleted.'
          )}
        </p>
      </div>
      <PagedTable
        label="Audit entries"
        query={entries}
        columns={columns}
        emptyTitle="Nothing is recorded yet"
        emptyHint="Entries appear as moderators open and decide cases."
      />
    </>
  );
}
