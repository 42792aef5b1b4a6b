import { countries, getCatalogueName, type MemberHistory } from '@penpal/contract';
import { describeOutcomes, formatCount, restrictionLabels } from '../../ui/labels';
import { RelativeTime } from '../../ui/time';

export function describeCountry({ country }: MemberHistory): string {
  return country ? getCatalogueName(countries, country) : 'Unknown';
}

export function MemberStatus({ history }: { history: MemberHistory }) {
  if (!history.isFormer && history.restrictions.length === 0) return 'Active';
  return (
    <span className="badges">
      {history.isFormer && <span className="badge">Deleted</span>}
      {history.restrictions.map((kind) => (
        <span key={kind} className="badge warning">
          {restrictionLabels[kind]}
        </span>
      ))}
    </span>
  );
}

export function MemberHistoryList({ history }: { history: MemberHistory }) {
  return (
    <dl>
      <dt>Status</dt>
      <dd>
        <MemberStatus history={history} />
      </dd>
      <dt>Joined</dt>
      <dd>
        <RelativeTime value={history.joinedAt} />
      </dd>
      <dt>Stated age</dt>
      <dd>{history.age ?? 'Unknown'}</dd>
      <dt>Country</dt>
      <dd>{describeCountry(history)}</dd>
      <dt>Cases against</dt>
      <dd>{describeOutcomes(history.casesAgainst)}</dd>
      <dt>Reports made</dt>
      <dd>{describeOutcomes(history.reportsMade)}</dd>
      <dt>Text refused</dt>
      <dd>{formatCount(history.refusedTextCount, 'time')}</dd>
    </dl>
  );
}
