import type { Role } from '@landlord-tenant/domain';
import { useSession } from '../contexts/SessionContext';

/** For screens behind Role choice. */
export function useRole(): Role {
  return useSession().profile.active_role ?? 'landlord';
}
