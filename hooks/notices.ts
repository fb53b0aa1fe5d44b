import Toast, { type ToastShowParams } from 'react-native-toast-message';
import { UnreachableError } from '@/services/api-client';
import { reportError } from '@/services/crash-reports';
import { RefusalError } from '@/types/refusal';

export interface NoticeAction {
  label: string;
  onPress(): void;
}

let shown: ToastShowParams | undefined;

function show(notice: ToastShowParams): void {
  shown = notice;
  Toast.show({ ...notice, onHide: () => void (shown === notice && (shown = undefined)) });
}

/** A phone's dialog draws notices itself. When it closes, the one in sight moves to what lies beneath. */
export function passNoticeOn(): void {
  if (shown) show(shown);
}

export function showNotice(text: string, action?: NoticeAction): void {
  show({ type: 'notice', text1: text, props: { action }, visibilityTime: action ? 6000 : 3500 });
}

function isExpected(error: unknown): error is Error {
  return error instanceof RefusalError || error instanceof UnreachableError;
}

const hasBadId = (error: unknown): boolean => error instanceof RefusalError && error.field === 'id';

/** Trying again cannot help with a mistyped address, or with something that has been removed. */
export function isMissing(error: unknown): boolean {
  return hasBadId(error) || (error instanceof RefusalError && error.code === 'not_found');
}

export function describeError(error: unknown): string {
  if (hasBadId(error)) return 'That link is incomplete.';
  return isExpected(error) ? error.message : 'Something went wrong. Try again.';
}

export function showError(error: unknown): void {
  if (!isExpected(error)) reportError(error);
  show({ type: 'failure', text1: describeError(error), visibilityTime: 5000 });
}

export function showUnreachable(): void {
  showError(new UnreachableError());
}
