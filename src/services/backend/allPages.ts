import { LIMITS } from '@domain/limits';
import type { Page, Paging } from '@domain/schemas/page';

interface WholeList<Item> {
  items: Item[];
  firstRevision: string;
}

export async function allPages<Item>(
  fetchPage: (paging: Paging) => Promise<Page<Item>>,
): Promise<WholeList<Item>> {
  const limit = LIMITS.pageSize;
  let page = await fetchPage({ limit });
  const items = [...page.items];
  const firstRevision = page.revision;
  while (page.next !== null) {
    page = await fetchPage({ limit, cursor: page.next });
    items.push(...page.items);
  }
  return { items, firstRevision };
}
