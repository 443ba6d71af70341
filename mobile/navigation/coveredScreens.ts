/** A phone takes covered screens out of its views, and still knows their sizes. */
export const DETACHES_COVERED_SCREENS = true;
