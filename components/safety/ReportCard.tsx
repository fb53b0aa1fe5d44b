import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Avatar from '@/components/ui/Avatar';
import Button from '@/components/ui/Button';
import Label from '@/components/ui/Label';
import { GUTTER, RADIUS, SPACE } from '@/constants/metrics';
import { useUserId } from '@/hooks/use-account';
import { useLocalClock } from '@/hooks/use-local-clock';
import { usePalette } from '@/hooks/use-palette';
import { useResolveReport } from '@/hooks/use-reports';
import { nameRemovable, REASON_NAMES, TARGET_NAMES } from '@/rules/report-wording';
import type { Report } from '@/types/reports';
import ReportPreview from './ReportPreview';
import VerdictDialog from './VerdictDialog';

interface ReportCardProps {
  report: Report;
}

export default function ReportCard({ report }: ReportCardProps): ReactNode {
  const palette = usePalette();
  const clock = useLocalClock();
  const isOwn = useUserId() === report.author.id;
  const resolve = useResolveReport(report.id);
  const [asked, setAsked] = useState<'remove' | 'suspend'>();
  const button = { kind: 'raised', style: styles.action, disabled: resolve.isPending } as const;
  return (
    <View role="article" style={[styles.card, { backgroundColor: palette.surface }]}>
      <View style={styles.heading}>
        <Avatar member={report.author} />
        <View style={styles.names}>
          <Label size="control" bold>
            {report.author.username}
          </Label>
          <Label tone="muted">
            {REASON_NAMES[report.reason]} · {TARGET_NAMES[report.targetType]}
          </Label>
        </View>
      </View>
      <ReportPreview preview={report.preview} />
      <View>
        <Label size="caption" tone="muted">
          Reported by {report.reporter?.username ?? 'a deleted user'} · {clock.dayAndTimeOf(report.createdAt)}
        </Label>
        {report.note !== null && <Label>“{report.note}”</Label>}
      </View>
      <View style={styles.actions}>
        <Button {...button} label="Dismiss" onPress={() => resolve.mutate({ action: 'dismiss' })} />
        {!isOwn && <Button {...button} label="Suspend" onPress={() => setAsked('suspend')} />}
        {nameRemovable(report) && (
          <Button {...button} kind="danger" label="Remove" onPress={() => setAsked('remove')} />
        )}
      </View>
      {asked && (
        <VerdictDialog
          report={report}
          action={asked}
          onConfirm={resolve.mutate}
          onClose={() => setAsked(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: GUTTER,
    marginBottom: SPACE.md,
    padding: SPACE.md,
    gap: SPACE.md,
    borderRadius: RADIUS.card,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  names: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  action: { flexGrow: 1, paddingHorizontal: SPACE.sm },
});
