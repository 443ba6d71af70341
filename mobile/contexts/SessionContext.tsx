import type { Session } from '@landlord-tenant/domain';
import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import {
  createContext,
  use,
  useEffect,
  useState,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';
import { syncProfile } from '../services/accounts';
import { createQueryClient, persistQueries } from '../services/queryCache';
import { currentSession, restoreSession } from '../services/session';

const SessionContext = createContext<Session | null>(null);

/** Everything inside starts afresh for each account, so a late reply has nowhere to land. */
export function SessionProvider({ children }: { children: ReactNode }): ReactElement | null {
  const session = useSyncExternalStore(currentSession.subscribe, currentSession.get);
  useEffect(() => void restoreSession(), []);
  if (session === undefined) return null;
  return (
    <SessionContext value={session}>
      <AccountQueries key={session?.profile.id} accountId={session?.profile.id}>
        {children}
      </AccountQueries>
    </SessionContext>
  );
}

function AccountQueries({
  accountId,
  children,
}: {
  accountId?: string;
  children: ReactNode;
}): ReactElement {
  const [client] = useState(createQueryClient);
  useEffect(() => (accountId ? persistQueries(client, accountId) : undefined), [client, accountId]);
  useEffect(() => () => client.clear(), [client]);
  useQuery(
    {
      queryKey: ['profile'],
      queryFn: syncProfile,
      enabled: Boolean(accountId),
      meta: { persist: false },
    },
    client
  );
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}

export function useOptionalSession(): Session | null {
  return use(SessionContext);
}

export function useSession(): Session {
  const session = useOptionalSession();
  if (!session) throw new Error('useSession is for screens behind Sign in.');
  return session;
}
