/**
 * In a browser a detached screen has no layout. Its list would find that every row fits in no
 * height, and draw them all.
 */
export const DETACHES_COVERED_SCREENS = false;
