import type { ReactNode } from 'react';
import Avatar from '@/components/ui/Avatar';
import Button from '@/components/ui/Button';
import MenuRow from '@/components/ui/MenuRow';
import { useLocalClock } from '@/hooks/use-local-clock';
import { useLiftSuspension } from '@/hooks/use-reports';
import { REASON_NAMES } from '@/rules/report-wording';
import type { Suspension } from '@/types/reports';

interface SuspensionRowProps {
  suspension: Suspension;
}

export default function SuspensionRow({ suspension }: SuspensionRowProps): ReactNode {
  const clock = useLocalClock();
  const lift = useLiftSuspension(suspension);
  return (
    <MenuRow
      leading={<Avatar member={suspension} />}
      title={suspension.username}
      detail={`${REASON_NAMES[suspension.reason]} · ${clock.dayAndTimeOf(suspension.suspendedAt)}`}
      trailing={
        <Button
          kind="raised"
          label="Lift"
          spokenLabel={`Lift the suspension of ${suspension.username}`}
          busy={lift.isPending}
          onPress={() => lift.mutate()}
        />
      }
    />
  );
}
