import { useEffect, useState, type ReactNode } from 'react';
import ReportSheet from '@/components/safety/ReportSheet';
import ConfirmDialog from '@/components/ui/ConfirmDialog';
import OptionSheet, { type SheetOption } from '@/components/ui/OptionSheet';
import { useUserId } from '@/hooks/use-account';
import type { Member } from '@/types/accounts';
import type { ReportTarget } from '@/types/reports';
import BlockDialog from './BlockDialog';

export interface MenuAction extends Omit<SheetOption, 'destructive'> {
  /** Given, the action is destructive and asks first. */
  warning?: { title: string; detail: string; confirmLabel: string };
}

interface MemberMenuProps {
  member: Member;
  /** What Report is about, where that is something that the member posted. */
  content?: ReportTarget;
  actions?: MenuAction[];
  onClose(): void;
}

/** The menu of a member or of something that they posted. For anyone but oneself it ends in Report and Block. */
export default function MemberMenu({ member, content, actions = [], onClose }: MemberMenuProps): ReactNode {
  const isSelf = useUserId() === member.id;
  const [step, setStep] = useState<'menu' | 'closed' | 'report' | 'block' | MenuAction>('menu');
  // The sheet closes before it reports a choice, so only a render with no further step is the end.
  useEffect(() => {
    if (step === 'closed') onClose();
  }, [step, onClose]);

  if (step === 'closed') return null;
  if (step === 'block') return <BlockDialog member={member} onClose={onClose} />;
  if (step === 'report')
    return <ReportSheet target={content ?? { targetType: 'user', targetId: member.id }} onClose={onClose} />;
  if (step !== 'menu') {
    const confirm = (): void => {
      onClose();
      step.onPress();
    };
    return (
      step.warning && <ConfirmDialog destructive {...step.warning} onConfirm={confirm} onCancel={onClose} />
    );
  }
  const options: SheetOption[] = actions.map((action) =>
    action.warning ? { ...action, destructive: true, onPress: () => setStep(action) } : action,
  );
  if (!isSelf) {
    options.push(
      { label: 'Report', icon: 'flag-outline', onPress: () => setStep('report') },
      { label: 'Block', icon: 'cancel', destructive: true, onPress: () => setStep('block') },
    );
  }
  return (
    <OptionSheet
      title={member.username}
      options={options}
      onClose={() => setStep((current) => (current === 'menu' ? 'closed' : current))}
    />
  );
}
