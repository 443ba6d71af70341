import { floorLabelField, type PropertyWithUnits } from '@landlord-tenant/domain';
import * as z from 'zod';

export const floorNameForm = z.object({ name: floorLabelField });

export interface FloorSheetProps {
  property: PropertyWithUnits;
  floor: string;
  onClose: () => void;
}
