import { LinkUnit } from '../screens/linking/LinkUnit';
import type { AreaScreens } from '../utils/routes';

declare global {
  interface StackRoutes {
    LinkUnit: undefined;
  }
}

export const linkingScreens: AreaScreens = { LinkUnit };
