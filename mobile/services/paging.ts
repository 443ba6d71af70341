import { LIMITS, type Page } from '@landlord-tenant/domain';
import type * as z from 'zod';
import { request } from './client';

/** For lists that a screen needs whole, to count, search or work on offline. */
export async function everyPage<Item>(
  schema: z.ZodType<Page<Item>>,
  url: string,
  filter: object = {}
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const params = { ...filter, cursor, limit: LIMITS.pageSize };
    const page = await request(schema, 'GET', url, { params });
    items.push(...page.items);
    cursor = page.next_cursor ?? undefined;
  } while (cursor);
  return items;
}
