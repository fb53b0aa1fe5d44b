import { useState, type ReactNode } from 'react';
import ConfirmDialog from '@/components/ui/ConfirmDialog';
import DiscardDialog from '@/components/ui/DiscardDialog';
import FormField from '@/components/ui/FormField';
import { useReportForm } from '@/hooks/use-reports';
import { TARGET_NAMES } from '@/rules/report-wording';
import type { ReportTarget } from '@/types/reports';
import ReasonChooser from './ReasonChooser';

interface ReportSheetProps {
  target: ReportTarget;
  onClose(): void;
}

export default function ReportSheet({ target, onClose }: ReportSheetProps): ReactNode {
  const { form, control, submit, isSubmitting } = useReportForm(target, onClose);
  const [isLeaving, setLeaving] = useState(false);
  if (isLeaving) return <DiscardDialog what="report" onDiscard={onClose} onKeep={() => setLeaving(false)} />;
  return (
    <ConfirmDialog
      title={`Report this ${TARGET_NAMES[target.targetType]}`}
      detail="Staff will review it. The other person is not told who reported it."
      confirmLabel="Send report"
      busy={isSubmitting}
      onConfirm={submit}
      onCancel={() => (form.getValues('note') ? setLeaving(true) : onClose())}
    >
      <ReasonChooser control={control} />
      <FormField control={control} name="note" label="Note (optional)" multiline />
    </ConfirmDialog>
  );
}
