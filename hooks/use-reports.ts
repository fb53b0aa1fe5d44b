import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import {
  fetchReports,
  fetchSuspensions,
  fileReport,
  liftSuspension,
  resolveReport,
} from '@/services/reports-api';
import { complaintSchema, reportsChanged } from '@/types/reports';
import type { Complaint, Report, ReportTarget, Suspension, Verdict } from '@/types/reports';
import { showNotice } from './notices';
import { useCheckedForm, type CheckedForm } from './use-checked-form';
import { usePagedQuery, type PagedQuery } from './use-paged-query';
import { useServerEvent } from './use-server-event';

const MODERATION = 'moderation';
const VERDICT_NOTICES: Record<Verdict['action'], string> = {
  remove: 'Content removed.',
  suspend: 'User suspended.',
  dismiss: 'Report dismissed.',
};

export function useReportForm(target: ReportTarget, onSent: () => void): CheckedForm<Complaint, Complaint> {
  return useCheckedForm(complaintSchema, { note: '' }, async (complaint) => {
    await fileReport(target, complaint);
    onSent();
    showNotice('Report sent. Staff will review it.');
  });
}

function useRefresh(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: [MODERATION] });
}

export function useOpenReports(): PagedQuery<Report> {
  useServerEvent(reportsChanged, useRefresh());
  return usePagedQuery([MODERATION, 'reports'], fetchReports, { staleTime: 0 });
}

export function useSuspensions(): PagedQuery<Suspension> {
  useServerEvent(reportsChanged, useRefresh());
  return usePagedQuery([MODERATION, 'suspensions'], fetchSuspensions, { staleTime: 0 });
}

export function useResolveReport(id: string): UseMutationResult<void, Error, Verdict> {
  return useMutation({
    mutationFn: (verdict: Verdict) => resolveReport(id, verdict),
    onSuccess: (_result, { action }) => showNotice(VERDICT_NOTICES[action]),
    // After a refusal too: another member of staff may have been first.
    onSettled: useRefresh(),
  });
}

export function useLiftSuspension({ id, username }: Suspension): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () => liftSuspension(id),
    onSuccess: () => showNotice(`${username} can sign in again.`),
    onSettled: useRefresh(),
  });
}
