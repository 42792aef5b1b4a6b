import type { CaseSummary } from '@penpal/contract';
import { Link, useLocation } from 'react-router';
import type { PagedQuery } from '../../api/use-paged-query';
import { caseStateLabels, formatCount, reasonLabels, targetTypeLabels } from '../../ui/labels';
import { PagedTable, type Column } from '../../ui/paged-table';
import { RelativeTime } from '../../ui/time';

export function getCaseTitle({ targetType, authorName }: CaseSummary): string {
  return `${targetTypeLabels[targetType]} ${targetType === 'user' ? 'of' : 'by'} ${authorName}`;
}

export function ReasonBadges({ reasons }: Pick<CaseSummary, 'reasons'>) {
  if (reasons.length === 0) return <span className="muted">Opened by staff</span>;
  return (
    <span className="badges">
      {reasons.map((reason) => (
        <span key={reason} className={reason === 'underage' ? 'badge urgent' : 'badge'}>
          {reasonLabels[reason]}
        </span>
      ))}
    </span>
  );
}

export function StateLabel({ summary }: { summary: CaseSummary }) {
  const state = summary.hasPendingAppeal ? 'appealed' : summary.state;
  return <span className={`postmark state-${state}`}>{caseStateLabels[state]}</span>;
}

/** Keeps the queue's filters in the case's URL, where they select the next case. */
function CaseLink({ summary }: { summary: CaseSummary }) {
  const { search } = useLocation();
  return (
    <Link className="row-link" to={`/cases/${summary.id}${search}`}>
      {getCaseTitle(summary)}
    </Link>
  );
}

const columns: Column<CaseSummary>[] = [
  { header: 'Case', renderCell: (summary) => <CaseLink summary={summary} /> },
  { header: 'Reasons', renderCell: (summary) => <ReasonBadges reasons={summary.reasons} /> },
  { header: 'Reports', renderCell: (summary) => formatCount(summary.reportCount, 'report') },
  { header: 'State', renderCell: (summary) => <StateLabel summary={summary} /> },
  {
    header: 'Since',
    renderCell: (summary) => <RelativeTime value={summary.closedAt ?? summary.queuedAt} />,
  },
];

interface CaseTableProps {
  query: PagedQuery<CaseSummary>;
  emptyTitle: string;
  emptyHint: string;
}

export function CaseTable(props: CaseTableProps) {
  return <PagedTable label="Cases" columns={columns} {...props} />;
}
