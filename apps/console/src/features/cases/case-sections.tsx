import type { CaseDetail } from '@penpal/contract';
import { Link } from 'react-router';
import { describeOutcomes, formatCount, restrictionLabels } from '../../ui/labels';
import { Section } from '../../ui/section';
import { AbsoluteTime, RelativeTime } from '../../ui/time';
import { ReasonBadges } from './case-table';
import { DecisionSummary } from './decision-summary';
import { MemberHistoryList } from './member-history-list';
import { SnapshotSheet } from './snapshot-sheet';

interface SectionProps {
  detail: CaseDetail;
}

export function AppealsSection({ detail }: SectionProps) {
  const appeals = detail.restrictions.filter((restriction) => restriction.appealText !== null);
  if (appeals.length === 0) return null;
  return (
    <Section title="Appeal">
      {appeals.map(({ id, kind, appealText }) => (
        <div key={id} className="paper airmail stack">
          <p className="postmark">Against: {restrictionLabels[kind]}</p>
          <p className="member-text">{appealText}</p>
        </div>
      ))}
    </Section>
  );
}

export function EvidenceSection({ detail }: SectionProps) {
  return (
    <Section title="Reported content">
      {detail.evidence.map((evidence) => (
        <SnapshotSheet
          key={evidence.id}
          snapshot={evidence}
          caption={
            <>
              Frozen <AbsoluteTime value={evidence.createdAt} />
            </>
          }
        />
      ))}
      {detail.evidence.length === 0 && (
        <p className="paper muted">
          No copy is kept. Copies and notes are erased 90 days after a case closes.
        </p>
      )}
    </Section>
  );
}

export function ReportsSection({ detail }: SectionProps) {
  if (detail.reportCount === 0) return null;
  const omittedCount = detail.reportCount - detail.reports.length;
  return (
    <Section title={formatCount(detail.reportCount, 'report')}>
      <ul className="paper divided">
        {detail.reports.map(({ id, reporter, reason, note, createdAt }) => (
          <li key={id}>
            <div className="row">
              <Link to={`/members/${reporter.id}`}>
                <bdi>{reporter.displayName}</bdi>
              </Link>
              <ReasonBadges reasons={[reason]} />
              <span className="caption">
                <RelativeTime value={createdAt} />
              </span>
            </div>
            {note && <p className="member-text">{note}</p>}
            <p className="caption">
              Joined <RelativeTime value={reporter.joinedAt} /> · Reports made:{' '}
              {describeOutcomes(reporter.reportsMade)} · Cases against:{' '}
              {describeOutcomes(reporter.casesAgainst)}
            </p>
          </li>
        ))}
        {omittedCount > 0 && (
          <li className="muted">And {formatCount(omittedCount, 'later report')}.</li>
        )}
      </ul>
    </Section>
  );
}

export function DecisionsSection({ detail }: SectionProps) {
  // The latest decision is in the decision panel.
  const earlierDecisions = detail.decisions.slice(1);
  if (earlierDecisions.length === 0) return null;
  return (
    <Section title="Earlier decisions">
      <ul className="paper divided">
        {earlierDecisions.map((decision) => (
          <li key={decision.id}>
            <DecisionSummary decision={decision} />
          </li>
        ))}
      </ul>
    </Section>
  );
}

export function AuthorSection({ detail: { author } }: SectionProps) {
  return (
    <section className="paper author" aria-label="Author">
      <div>
        <h2>Author</h2>
        <Link to={`/members/${author.id}`}>
          <bdi>{author.displayName}</bdi>
        </Link>
      </div>
      <MemberHistoryList history={author} />
    </section>
  );
}

export function CurrentPhotoSection({ detail }: SectionProps) {
  const { currentPhotoDataUrl } = detail;
  const isPhotoInEvidence = detail.evidence.at(-1)?.photoDataUrl === currentPhotoDataUrl;
  if (!currentPhotoDataUrl || isPhotoInEvidence) return null;
  return (
    <Section title="Current photo">
      <figure className="paper row">
        <img className="stamp" src={currentPhotoDataUrl} alt="The author's current portrait" />
        <figcaption>This is not the reported photo. Remove photo removes this one.</figcaption>
      </figure>
    </Section>
  );
}
