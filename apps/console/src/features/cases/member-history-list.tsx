import { countries, getCatalogueName, type MemberHistory } from '@penpal/contract';
import type { ReactNode } from 'react';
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

function Fact({ term, children }: { term: string; children: ReactNode }) {
  return (
    <div>
      <dt>{term}</dt>
      <dd>{children}</dd>
    </div>
  );
}

export function MemberHistoryList({ history }: { history: MemberHistory }) {
  return (
    <dl>
      <Fact term="Status">
        <MemberStatus history={history} />
      </Fact>
      <Fact term="Joined">
        <RelativeTime value={history.joinedAt} />
      </Fact>
      <Fact term="Stated age">{history.age ?? 'Unknown'}</Fact>
      <Fact term="Country">{describeCountry(history)}</Fact>
      <Fact term="Cases against">{describeOutcomes(history.casesAgainst)}</Fact>
      <Fact term="Reports made">{describeOutcomes(history.reportsMade)}</Fact>
      <Fact term="Text refused">{formatCount(history.refusedTextCount, 'time')}</Fact>
    </dl>
  );
}
