import { useEffect } from 'react';
import { reportError } from '@/services/crash-reports';

export function useCrashReport(error: Error): void {
  useEffect(() => reportError(error), [error]);
}
