import { ProfileEditor } from '../screens/account/ProfileEditor';
import type { AreaScreens } from '../utils/routes';

declare global {
  interface StackRoutes {
    ProfileEditor: undefined;
  }
}

export const accountScreens: AreaScreens = { ProfileEditor };
