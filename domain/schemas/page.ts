import { z } from 'zod';

import { LIMITS } from '../limits';

export const pagingSchema = z
  .object({
    cursor: z.string().max(500),
    limit: z.coerce.number().int().min(1).max(LIMITS.pageSize),
    order: z.enum(['asc', 'desc']),
  })
  .partial();
export type Paging = z.infer<typeof pagingSchema>;

export const pageSchema = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), next: z.string().nullable(), revision: z.string() });
export type Page<Item> = z.infer<ReturnType<typeof pageSchema<z.ZodType<Item>>>>;
