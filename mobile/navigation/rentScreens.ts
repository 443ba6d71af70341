import type { AreaScreens } from '../utils/routes';

export const rentScreens: AreaScreens = {};
