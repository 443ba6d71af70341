import type { UnitType } from '@landlord-tenant/domain';
import type { IconName } from '../common/Icon';

export const UNIT_ICONS: Record<UnitType, IconName> = {
  floor: 'layers-outline',
  room: 'bed-outline',
  flat: 'business-outline',
  shutter: 'storefront-outline',
  house: 'home-outline',
};
