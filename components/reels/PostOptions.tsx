import { useEffect, useState, type ReactNode } from 'react';
import BlockDialog from '@/components/friends/BlockDialog';
import ReportSheet from '@/components/safety/ReportSheet';
import OptionSheet, { type SheetOption } from '@/components/ui/OptionSheet';
import { useUserId } from '@/hooks/use-account';
import type { Member } from '@/types/accounts';

interface PostOptionsProps {
  target: { targetType: 'reel' | 'comment'; targetId: string };
  author: Member;
  /** The dialog that confirms deleting it, shown only to its author. */
  deletion: ReactNode;
  onClose(): void;
}

/** Delete for one's own reel or comment; Report and Block for another's. */
export default function PostOptions({ target, author, deletion, onClose }: PostOptionsProps): ReactNode {
  const isOwn = useUserId() === author.id;
  const [step, setStep] = useState<'menu' | 'closing' | 'delete' | 'report' | 'block'>('menu');
  // The sheet closes itself before an option acts, so this closes only if no step follows.
  useEffect(() => {
    if (step === 'closing') onClose();
  }, [step, onClose]);
  if (step === 'delete') return deletion;
  if (step === 'report') return <ReportSheet target={target} onClose={onClose} />;
  if (step === 'block') return <BlockDialog member={author} onClose={onClose} />;
  const what = target.targetType;
  const options: SheetOption[] = isOwn
    ? [
        {
          label: `Delete ${what}`,
          icon: 'delete-outline',
          destructive: true,
          onPress: () => setStep('delete'),
        },
      ]
    : [
        { label: `Report ${what}`, icon: 'flag-outline', onPress: () => setStep('report') },
        {
          label: `Block ${author.username}`,
          icon: 'cancel',
          destructive: true,
          onPress: () => setStep('block'),
        },
      ];
  const title = `${isOwn ? 'Your' : `${author.username}’s`} ${what}`;
  return <OptionSheet title={title} options={options} onClose={() => setStep('closing')} />;
}
