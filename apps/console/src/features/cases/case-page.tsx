import type { CaseDetail } from '@penpal/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useLocation, useParams } from 'react-router';
import { ErrorMessage } from '../../ui/error-message';
import { restrictionLabels } from '../../ui/labels';
import { PageHeading } from '../../ui/page-heading';
import { PagePlaceholder } from '../../ui/placeholders';
import { ShortcutButton } from '../../ui/shortcuts';
import { RelativeTime } from '../../ui/time';
import {
  AppealsSection,
  AuthorSection,
  CurrentPhotoSection,
  DecisionsSection,
  EvidenceSection,
  ReportsSection,
} from './case-sections';
import { getCaseTitle, ReasonBadges, StateLabel } from './case-table';
import { DecisionPanel } from './decision-panel';
import { LastDecisionNotice } from './last-decision-notice';
import { getCaseQuery, useDecideCase } from './use-decide-case';
import { useQueueNavigation } from './use-queue-navigation';

function ActiveRestrictions({ detail }: { detail: CaseDetail }) {
  const activeRestrictions = detail.restrictions.filter((restriction) => restriction.isActive);
  if (activeRestrictions.length === 0) return null;
  const labels = new Set(activeRestrictions.map(({ kind }) => restrictionLabels[kind]));
  const isAutomatic = activeRestrictions.some((restriction) => restriction.isAutomatic);
  return (
    <span>
      <strong>{[...labels].join(', ')}</strong> {isAutomatic ? 'until you decide' : 'by this case'}
    </span>
  );
}

function CaseView({ detail }: { detail: CaseDetail }) {
  const { openQueue, skipCase } = useQueueNavigation();
  const decide = useDecideCase(detail);
  const skip = useMutation({ mutationFn: () => skipCase(detail.id) });
  const isBusy = decide.isPending || skip.isPending;

  return (
    <>
      <PageHeading title={getCaseTitle(detail)}>
        <ShortcutButton shortcut="q" isBusy={isBusy} onClick={() => void openQueue()}>
          Back to the queue
        </ShortcutButton>
        <ShortcutButton shortcut="n" isBusy={isBusy} onClick={() => skip.mutate()}>
          {detail.closedAt ? 'Next case' : 'Skip'}
        </ShortcutButton>
      </PageHeading>
      <p className="row">
        <StateLabel summary={detail} />
        <span className="muted">
          <RelativeTime value={detail.closedAt ?? detail.queuedAt} />
        </span>
        <ReasonBadges reasons={detail.reasons} />
        <ActiveRestrictions detail={detail} />
      </p>
      <ErrorMessage error={skip.error} />
      <AuthorSection detail={detail} />
      <div className="columns">
        <div className="stack">
          <AppealsSection detail={detail} />
          <EvidenceSection detail={detail} />
          <CurrentPhotoSection detail={detail} />
          <ReportsSection detail={detail} />
          <DecisionsSection detail={detail} />
        </div>
        <div className="sticky">
          <DecisionPanel
            detail={detail}
            isBusy={isBusy}
            error={decide.error}
            onDecide={decide.mutate}
          />
        </div>
      </div>
    </>
  );
}

export function CasePage() {
  const { id = '' } = useParams();
  const location = useLocation();
  const query = useQuery(getCaseQuery(id));
  return (
    <>
      <LastDecisionNotice />
      {query.isSuccess ? (
        // Each decision navigates, so the key also resets the focus when the case stays open.
        <CaseView key={location.key} detail={query.data} />
      ) : (
        <PagePlaceholder title="Case" query={query} />
      )}
    </>
  );
}
