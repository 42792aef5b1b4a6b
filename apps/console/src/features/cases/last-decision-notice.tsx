import { useParams } from 'react-router';
import { ShortcutButton } from '../../ui/shortcuts';
import { useQueueNavigation } from './use-queue-navigation';

/** Confirms the previous decision, and leads back to its case, where it can be reversed. */
export function LastDecisionNotice() {
  const { id: currentCaseId } = useParams();
  const { lastDecision, openCase } = useQueueNavigation();
  return (
    <div role="status" className="last-decision">
      {lastDecision && <p>{lastDecision.description}</p>}
      {lastDecision && lastDecision.caseId !== currentCaseId && (
        <ShortcutButton
          shortcut="b"
          className="quiet"
          onClick={() => void openCase(lastDecision.caseId)}
        >
          Back to that case
        </ShortcutButton>
      )}
    </div>
  );
}
