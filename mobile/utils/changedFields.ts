/** The fields of `wanted` that `stored` does not have already, or null if there are none. */
export function changedFields<Fields extends object>(
  stored: { [Name in keyof Fields]?: unknown },
  wanted: Fields
): Partial<Fields> | null {
  const changed = Object.entries(wanted).filter(
    ([name, value]) => value !== undefined && value !== stored[name as keyof Fields]
  );
  return changed.length > 0 ? (Object.fromEntries(changed) as Partial<Fields>) : null;
}
