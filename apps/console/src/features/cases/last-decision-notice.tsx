import { NavigationType, useNavigationType, useParams } from 'react-router';
import { ShortcutButton } from '../../ui/shortcuts';
import { useQueueNavigation } from './use-queue-navigation';

/** Confirms the previous decision, and leads back to its case, where it can be reversed. */
export function LastDecisionNotice() {
  const { id: currentCaseId } = useParams();
  const { lastDecision, openCase } = useQueueNavigation();
  const isOnDecidedCase = lastDecision?.caseId === currentCaseId;
  // After Back, the case may have had later decisions, which the notice would contradict.
  const isOutdated = useNavigationType() === NavigationType.Pop && isOnDecidedCase;
  return (
    <div role="status" className="last-decision">
      {lastDecision && !isOutdated && <p>{lastDecision.description}</p>}
      {lastDecision && !isOnDecidedCase && (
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
