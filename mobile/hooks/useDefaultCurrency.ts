import { isCurrency } from '@landlord-tenant/domain';
import { useSession } from '../contexts/SessionContext';
import { deviceCurrency } from '../utils/deviceCurrency';

/** That of the landlord's latest unit, else the device's. Empty if neither is known. */
export function useDefaultCurrency(): string {
  const code = useSession().profile.default_currency ?? deviceCurrency() ?? '';
  return isCurrency(code) ? code : '';
}
