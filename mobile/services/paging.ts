import type { Page } from '@landlord-tenant/domain';

/** For lists that a screen needs whole, to count, search or work on offline. */
export async function everyPage<Item>(
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage(cursor);
    items.push(...page.items);
    cursor = page.next_cursor ?? undefined;
  } while (cursor);
  return items;
}
