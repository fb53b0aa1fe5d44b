import type { Report, ReportReason, ReportTarget } from '@/types/reports';

export const REASON_NAMES: Record<ReportReason, string> = {
  spam: 'Spam',
  harassment: 'Harassment',
  sexual: 'Sexual content',
  violence: 'Violence',
  other: 'Something else',
};

export const TARGET_NAMES: Record<ReportTarget['targetType'], string> = {
  user: 'user',
  message: 'message',
  reel: 'reel',
  clanPost: 'clan post',
  comment: 'comment',
  status: 'status',
};

export function nameOffence(reason: ReportReason | null): string {
  return reason === null || reason === 'other' ? 'breaking the rules' : REASON_NAMES[reason].toLowerCase();
}

/** What removing would take away. Of a reported user, that can only be their picture. */
export function nameRemovable({ targetType, preview }: Report): string | undefined {
  if (targetType !== 'user') return TARGET_NAMES[targetType];
  return preview.media ? 'profile picture' : undefined;
}
