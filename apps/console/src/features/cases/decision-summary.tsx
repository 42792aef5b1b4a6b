import type { AuditEntry } from '@penpal/contract';
import { auditActionLabels, reasonLabels } from '../../ui/labels';
import { AbsoluteTime } from '../../ui/time';

export function DecisionSummary({ decision }: { decision: AuditEntry }) {
  const { action, reason, staffEmail, createdAt } = decision;
  return (
    <div>
      <p>
        <strong>{auditActionLabels[action]}</strong>
        {reason && ` · ${reasonLabels[reason]}`}
      </p>
      <p className="caption">
        {staffEmail} · <AbsoluteTime value={createdAt} />
      </p>
    </div>
  );
}
