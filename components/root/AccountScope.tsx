import { useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState, type ReactNode } from 'react';
import { createQueryCache } from '@/hooks/query-cache';
import { SignedInAccount } from '@/hooks/use-account';
import { useSession } from '@/store/session-store';

interface AccountScopeProps {
  children: ReactNode;
}

/** Drawing a page first and then its kept answers would draw it twice. */
function OnceRestored({ children }: AccountScopeProps): ReactNode {
  return useIsRestoring() ? null : children;
}

/** Key this by the account's id, so that nothing read for one account is ever shown to another. */
export default function AccountScope({ children }: AccountScopeProps): ReactNode {
  const [account] = useState(useSession((session) => session.account));
  const [cache] = useState(() => createQueryCache(account?.id));
  return (
    <SignedInAccount value={account}>
      <PersistQueryClientProvider {...cache}>
        <OnceRestored>{children}</OnceRestored>
      </PersistQueryClientProvider>
    </SignedInAccount>
  );
}
