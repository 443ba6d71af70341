import type { AreaScreens } from '../utils/routes';

export const linkingScreens: AreaScreens = {};
