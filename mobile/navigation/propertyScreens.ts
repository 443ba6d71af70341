import type { AreaScreens } from '../utils/routes';

export const propertyScreens: AreaScreens = {};
