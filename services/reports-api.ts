import type { Paged } from '@/types/common';
import { reportEndpoints } from '@/types/reports';
import type { Complaint, Report, ReportTarget, Suspension, Verdict } from '@/types/reports';
import { callApi } from './api';

export async function fileReport(target: ReportTarget, complaint: Complaint): Promise<void> {
  await callApi(reportEndpoints.file, { body: { ...target, ...complaint } });
}

export function fetchReports(cursor: string | undefined, signal: AbortSignal): Promise<Paged<Report>> {
  return callApi(reportEndpoints.queue, { query: { cursor } }, { signal });
}

export async function resolveReport(id: string, body: Verdict): Promise<void> {
  await callApi(reportEndpoints.resolve, { params: { id }, body });
}

export function fetchSuspensions(
  cursor: string | undefined,
  signal: AbortSignal,
): Promise<Paged<Suspension>> {
  return callApi(reportEndpoints.suspensions, { query: { cursor } }, { signal });
}

export function liftSuspension(id: string): Promise<void> {
  return callApi(reportEndpoints.liftSuspension, { params: { id } });
}
