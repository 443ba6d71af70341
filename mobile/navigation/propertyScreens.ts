import { Deleted } from '../screens/properties/Deleted';
import { PropertyDetail } from '../screens/properties/PropertyDetail';
import { PropertyEditor } from '../screens/properties/PropertyEditor';
import type { AreaScreens } from '../utils/routes';

declare global {
  interface StackRoutes {
    /** With a property, it edits that one, or starts a new one from it if `copy` is set. */
    PropertyEditor: { propertyId?: string; copy?: boolean };
    PropertyDetail: { propertyId: string };
    Deleted: undefined;
  }
}

export const propertyScreens: AreaScreens = { PropertyEditor, PropertyDetail, Deleted };
