import type { AreaScreens } from '../utils/routes';

export const unitScreens: AreaScreens = {};
