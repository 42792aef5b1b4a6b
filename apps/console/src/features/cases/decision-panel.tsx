import {
  clearanceActions,
  clearanceReasons,
  enforcementActions,
  reportReasons,
  type CaseDetail,
  type ClearanceReason,
  type Decision,
  type DecisionAction,
  type DecisionReason,
  type ReportReason,
} from '@penpal/contract';
import { useState } from 'react';
import { ErrorMessage } from '../../ui/error-message';
import { Section } from '../../ui/section';
import { ShortcutButton } from '../../ui/shortcuts';
import { DecisionSummary } from './decision-summary';
import { ReasonPicker } from './reason-picker';

const buttonsByAction: Record<DecisionAction, { label: string; shortcut: string }> = {
  dismiss: { label: 'Dismiss', shortcut: 'd' },
  hide: { label: 'Hide', shortcut: 'h' },
  suspend: { label: 'Suspend user', shortcut: 's' },
  remove_photo: { label: 'Remove photo', shortcut: 'p' },
  restore: { label: 'Restore', shortcut: 'r' },
  unsuspend: { label: 'Unsuspend', shortcut: 'u' },
  reject_appeal: { label: 'Reject appeal', shortcut: 'x' },
  reopen: { label: 'Reopen', shortcut: 'o' },
};

const suspensionHintsByReason: Partial<Record<ReportReason, string>> = {
  scam: 'A suspension for a scam warns everyone this member wrote to.',
  underage: 'A member under 18 is suspended. Any other decision lets them write again.',
};

function isReportReason(reason: DecisionReason | null): reason is ReportReason {
  return reportReasons.some((reportReason) => reportReason === reason);
}

/** A decided case continues with the rule that a moderator chose, not the one that was reported. */
function getDefaultViolation({ state, reasons, decisions }: CaseDetail): ReportReason {
  const decidedViolation = decisions.map(({ reason }) => reason).find(isReportReason);
  if (state !== 'open' && decidedViolation) return decidedViolation;
  return reasons.includes('underage') ? 'underage' : (reasons[0] ?? 'other');
}

interface DecisionPanelProps {
  detail: CaseDetail;
  isBusy: boolean;
  error: Error | null;
  onDecide: (decision: Decision) => void;
}

/** Both reasons start at the likeliest choice, so that most cases take one key. */
export function DecisionPanel({ detail, isBusy, error, onDecide }: DecisionPanelProps) {
  const [violation, setViolation] = useState(getDefaultViolation(detail));
  const [clearance, setClearance] = useState<ClearanceReason>('no_violation');

  const [latestDecision] = detail.decisions;
  const suspensionHint = suspensionHintsByReason[violation];
  const isAllowed = (action: DecisionAction) => detail.actions.includes(action);
  const needsSuspension = violation === 'underage' && isAllowed('suspend');
  const enforcements = enforcementActions
    .filter((action) => isAllowed(action) && (action === 'suspend' || !needsSuspension))
    .map((action) => ({ action, reason: violation }));
  const clearances = clearanceActions
    .filter(isAllowed)
    .map((action) => ({ action, reason: clearance }));

  function renderButton(decision: Decision) {
    const { label, shortcut } = buttonsByAction[decision.action];
    return (
      <ShortcutButton
        key={decision.action}
        shortcut={shortcut}
        isBusy={isBusy}
        onClick={() => onDecide(decision)}
      >
        {label}
      </ShortcutButton>
    );
  }

  return (
    <Section title="Decision">
      <ErrorMessage error={error} />
      <div className="paper divided">
        {latestDecision && <DecisionSummary decision={latestDecision} />}
        {enforcements.length > 0 && (
          <div>
            <ReasonPicker
              legend="Rule broken"
              reasons={reportReasons}
              selectedReason={violation}
              onSelect={setViolation}
            />
            <div className="actions enforcement">{enforcements.map(renderButton)}</div>
            {suspensionHint && isAllowed('suspend') && <p className="caption">{suspensionHint}</p>}
          </div>
        )}
        {clearances.length > 0 && (
          <div>
            <ReasonPicker
              legend="Reason to clear"
              reasons={clearanceReasons}
              selectedReason={clearance}
              onSelect={setClearance}
            />
            <div className="actions">{clearances.map(renderButton)}</div>
          </div>
        )}
      </div>
    </Section>
  );
}
