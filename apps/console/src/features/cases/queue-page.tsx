import { reportReasons, reportTargetTypes } from '@penpal/contract';
import { callApi } from '../../api/call-api';
import { usePagedQuery } from '../../api/use-paged-query';
import { Button } from '../../ui/button';
import { reasonLabels, targetTypeLabels } from '../../ui/labels';
import { PageHeading } from '../../ui/page-heading';
import { ShortcutButton } from '../../ui/shortcuts';
import { UrlFilter } from '../../ui/url-filter';
import { CaseTable } from './case-table';
import { LastDecisionNotice } from './last-decision-notice';
import { useQueueFilters } from './use-queue-filters';
import { useQueueNavigation } from './use-queue-navigation';

const emptyQueuePollIntervalMs = 30_000;

export function QueuePage() {
  const filters = useQueueFilters();
  const { openCase } = useQueueNavigation();
  const cases = usePagedQuery(
    ['cases', filters],
    (cursor) => callApi('listCases', { ...filters, cursor }),
    { emptyPollIntervalMs: emptyQueuePollIntervalMs },
  );
  const firstCase = cases.data?.[0];
  const isFiltered = Object.values(filters).some(Boolean);

  return (
    <>
      <LastDecisionNotice />
      <PageHeading title="Queue">
        <Button isBusy={cases.isFetching} onClick={() => void cases.refetch()}>
          Refresh
        </Button>
        {firstCase && (
          <ShortcutButton
            shortcut="n"
            className="primary"
            isBusy={cases.isRefetching}
            onClick={() => void openCase(firstCase.id)}
          >
            Open the first case
          </ShortcutButton>
        )}
      </PageHeading>
      <div className="filters">
        <UrlFilter
          name="status"
          label="Show"
          defaultLabel="All waiting"
          values={['appealed', 'closed']}
          labels={{ appealed: 'Appeals only', closed: 'Closed cases' }}
        />
        <UrlFilter
          name="targetType"
          label="Content"
          defaultLabel="Any"
          values={reportTargetTypes}
          labels={targetTypeLabels}
        />
        <UrlFilter
          name="reason"
          label="Reason"
          defaultLabel="Any"
          values={reportReasons}
          labels={reasonLabels}
        />
        <p className="muted">
          {filters.status === 'closed'
            ? 'The latest decision comes first.'
            : 'Underage reports come first, then the oldest.'}
        </p>
      </div>
      <CaseTable
        query={cases}
        emptyTitle={isFiltered ? 'No case matches' : 'The queue is clear'}
        emptyHint={
          isFiltered
            ? 'Change the filters to see other cases.'
            : 'New reports and appeals will arrive here.'
        }
      />
    </>
  );
}
