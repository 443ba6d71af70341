import type { StartingPoint } from '@landlord-tenant/domain';
import { TenancyRecord } from '../screens/tenancies/TenancyRecord';
import { TenantEditor } from '../screens/tenancies/TenantEditor';
import { AddMany } from '../screens/units/AddMany';
import { UnitDetail } from '../screens/units/UnitDetail';
import { UnitEditor } from '../screens/units/UnitEditor';
import type { AreaScreens } from '../utils/routes';

declare global {
  interface StackRoutes {
    UnitDetail: { propertyId: string; unitId: string };
    UnitEditor: { propertyId: string; unitId?: string; floor?: string };
    AddMany: { propertyId: string; wholeId?: string; floor?: string; start?: StartingPoint };
    TenantEditor: { propertyId: string; unitId: string } | { tenancyId: string };
    TenancyRecord: { tenancyId: string };
  }
}

export const unitScreens: AreaScreens = {
  UnitDetail,
  UnitEditor,
  AddMany,
  TenantEditor,
  TenancyRecord,
};
