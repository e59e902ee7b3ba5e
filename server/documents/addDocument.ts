import { randomUUID } from 'node:crypto';

import { z } from 'zod';

import { isPdf } from '@domain/documents';
import { LIMITS } from '@domain/limits';
import { documentSchema, type SellerDocument } from '@domain/schemas/document';
import { toIso } from '@domain/zurichTime';

import { signerOf, toDocument } from './documents';
import { writeForSeller, type Writer } from '../db/write';
import { fileSchema } from '../http/describe';
import { fileTooLarge, invalidField } from '../refusal';

/** Forms and command lines carry the amount as text. */
export const newDocumentSchema = documentSchema
  .pick({ type: true, periodStart: true, periodEnd: true })
  .extend({
    file: fileSchema,
    amountRappen: z
      .string()
      .trim()
      .regex(/^-?\d{1,15}$/, 'The amount must be whole rappen, such as 125050 for CHF 1250.50.')
      .transform(Number),
  })
  .refine(({ periodStart, periodEnd }) => periodStart <= periodEnd, {
    path: ['periodEnd'],
    error: 'A period cannot end before it starts.',
  });

export async function addDocument(
  writer: Writer,
  sellerId: string,
  { file, ...fields }: z.infer<typeof newDocumentSchema>,
): Promise<SellerDocument> {
  if (file.size > LIMITS.documentBytes) throw fileTooLarge(LIMITS.documentBytes);
  const pdf = Buffer.from(await file.arrayBuffer());
  if (!isPdf(pdf)) throw invalidField('file', 'invalid', 'The file is not a PDF.');

  return writeForSeller(writer, sellerId, async (write) => {
    const { db, revision, now } = write;
    const row = { id: randomUUID(), sellerId, ...fields, issuedAt: toIso(now), revision };
    await db.insertInto('documents').values(row).execute();
    await db.insertInto('documentFiles').values({ id: row.id, pdf }).execute();
    return toDocument(row, await signerOf(write));
  });
}
