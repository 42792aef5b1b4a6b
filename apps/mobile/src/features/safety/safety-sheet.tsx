import type { MemberSummary, ReportReason } from '@penpal/contract';
import { useQueryClient } from '@tanstack/react-query';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { FormSheet } from '../../ui/form-sheet';
import { ListRow } from '../../ui/list-row';
import { showToast } from '../../ui/toast';
import { BlockForm } from './block-form';
import { removeMemberFromCache } from './remove-member-from-cache';
import { ReportForm, useReportForm, type ReportTarget } from './report-form';

interface SafetySheetProps {
  /** The author of `target`, if the viewer may know them. */
  member?: Pick<MemberSummary, 'id' | 'displayName'>;
  target: ReportTarget;
  /** Opens at the report form, with this reason chosen. */
  initialReason?: ReportReason;
  /** False offers the report form alone. */
  canBlock?: boolean;
  /** For a screen that has nothing left to show after a block. */
  onBlocked?: () => void;
  onClose: () => void;
}

type Step = 'menu' | 'report' | 'block';

/** The one sheet for reporting and blocking. */
export function SafetySheet({
  member,
  target,
  initialReason,
  canBlock = true,
  onBlocked,
  onClose,
}: SafetySheetProps) {
  const queryClient = useQueryClient();
  const [step, setStep] = useState<Step>(initialReason || !member || !canBlock ? 'report' : 'menu');
  const form = useReportForm(target, initialReason);
  const note = useWatch({ control: form.control, name: 'note' });
  const name = member?.displayName ?? 'this member';
  const titlesByStep = {
    menu: 'Report or block',
    report: target.type === 'user' ? `Report ${name}` : `Report this ${target.type}`,
    block: `Block ${name}`,
  };

  async function finishBlock(toastMessage: string) {
    if (member) await removeMemberFromCache(queryClient, member.id);
    showToast(toastMessage);
    onClose();
    onBlocked?.();
  }

  function finishReport() {
    showToast('Thank you. A moderator will look at your report.');
    onClose();
  }

  return (
    <FormSheet title={titlesByStep[step]} hasText={Boolean(note?.trim())} onClose={onClose}>
      {step === 'menu' && (
        <View>
          <ListRow
            label={titlesByStep.report}
            detail="Ask a moderator to take a look."
            glyph={Flag}
            onPress={() => setStep('report')}
          />
          <ListRow
            label={titlesByStep.block}
            detail="Neither of you will see the other."
            glyph={Ban}
            isDanger
            onPress={() => setStep('block')}
          />
        </View>
      )}
      {step === 'report' && (
        <ReportForm
          form={form}
          canBlock={canBlock}
          onReported={({ isBlocked }) =>
            isBlocked ? finishBlock('Reported and blocked. Thank you.') : finishReport()
          }
        />
      )}
      {step === 'block' && member && (
        <BlockForm
          memberId={member.id}
          onBlocked={() => finishBlock('Blocked. You can unblock them in Settings.')}
          onCancel={onClose}
        />
      )}
    </FormSheet>
  );
}
