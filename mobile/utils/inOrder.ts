/** Hands out a save's ids one after another, so that a retry gives each record the same one. */
export function inOrder(idForSlot: (slot: number) => string): () => string {
  let slot = 0;
  return () => idForSlot(slot++);
}
