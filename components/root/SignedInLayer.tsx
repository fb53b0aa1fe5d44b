import type { ReactNode } from 'react';
import { useAccountSync } from '@/hooks/use-account-sync';

/** What runs, and what floats above every page, for as long as an account is signed in. */
export default function SignedInLayer(): ReactNode {
  useAccountSync();
  return null;
}
