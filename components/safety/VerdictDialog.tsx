import { useState, type ReactNode } from 'react';
import ConfirmDialog from '@/components/ui/ConfirmDialog';
import SwitchRow from '@/components/ui/SwitchRow';
import { nameOffence, nameRemovable } from '@/rules/report-wording';
import type { Report, Verdict } from '@/types/reports';

interface VerdictDialogProps {
  report: Report;
  action: 'remove' | 'suspend';
  onConfirm(verdict: Verdict): void;
  /** Also called before `onConfirm`. */
  onClose(): void;
}

export default function VerdictDialog({ report, action, onConfirm, onClose }: VerdictDialogProps): ReactNode {
  const [alsoRemove, setAlsoRemove] = useState(false);
  const removable = nameRemovable(report);
  const wording = {
    remove: {
      title: `Remove this ${removable}?`,
      detail: 'It is removed for everyone, and cannot be brought back.',
      confirmLabel: 'Remove',
    },
    suspend: {
      title: `Suspend ${report.author.username}?`,
      detail: `They are signed out everywhere, and told that it is for ${nameOffence(report.reason)}. Lift it under Suspended users in Settings.`,
      confirmLabel: 'Suspend',
    },
  };
  function confirm(): void {
    onClose();
    onConfirm({ action, alsoRemove });
  }
  return (
    <ConfirmDialog {...wording[action]} destructive onConfirm={confirm} onCancel={onClose}>
      {action === 'suspend' && removable && (
        <SwitchRow
          icon="delete-outline"
          title={`Remove the ${removable} too`}
          value={alsoRemove}
          onChange={setAlsoRemove}
        />
      )}
    </ConfirmDialog>
  );
}
