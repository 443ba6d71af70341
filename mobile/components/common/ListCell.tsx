/** FlashList's own cell does for a phone. */
export const ListCell = undefined;
