import { useMutation, useQuery } from '@tanstack/react-query';
import { Link, useNavigate, useParams } from 'react-router';
import { callApi } from '../../api/call-api';
import { usePagedQuery } from '../../api/use-paged-query';
import { Button } from '../../ui/button';
import { ErrorMessage } from '../../ui/error-message';
import { PageHeading } from '../../ui/page-heading';
import { PagePlaceholder } from '../../ui/placeholders';
import { Section } from '../../ui/section';
import { CaseTable } from '../cases/case-table';
import { MemberHistoryList } from '../cases/member-history-list';
import { SnapshotSheet } from '../cases/snapshot-sheet';

export function MemberPage() {
  const { id = '' } = useParams();
  const navigate = useNavigate();
  const record = useQuery({
    queryKey: ['member', id],
    queryFn: () => callApi('getMemberRecord', { id }),
  });
  const cases = usePagedQuery(['member-cases', id], (cursor) =>
    callApi('listMemberCases', { id, cursor }),
  );
  const openCase = useMutation({
    mutationFn: () => callApi('openProfileCase', { id }),
    onSuccess: ({ caseId }) => navigate(`/cases/${caseId}`),
  });

  if (!record.data) return <PagePlaceholder title="Member" query={record} />;
  const { history, profile } = record.data;
  return (
    <>
      <PageHeading title={history.displayName}>
        <Link to={`/audit-log?memberId=${history.id}`}>Audit log for this member</Link>
        {!history.isFormer && (
          <Button className="primary" isBusy={openCase.isPending} onClick={() => openCase.mutate()}>
            Open a case
          </Button>
        )}
      </PageHeading>
      <ErrorMessage error={openCase.error} />
      <div className="columns">
        <Section title="Profile">
          <SnapshotSheet snapshot={profile} caption="As it is now" />
        </Section>
        <Section title="History">
          <div className="paper">
            <MemberHistoryList history={history} />
          </div>
        </Section>
      </div>
      <Section title="Cases against this member">
        <CaseTable
          query={cases}
          emptyTitle="No cases"
          emptyHint="To hide or suspend this member, open a case."
        />
      </Section>
    </>
  );
}
