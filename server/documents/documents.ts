import { documentFileName } from '@domain/documents';
import type { SellerDocument } from '@domain/schemas/document';
import type { Paging } from '@domain/schemas/page';
import { catalogues } from '@locales/catalogues';

import { checkLink, type Link, signedFileUrl, type Signer } from './links';
import { readInstallation } from '../db/installation';
import { pager } from '../db/paging';
import type { DocumentRow } from '../db/tables';
import type { Scope } from '../db/write';
import { notFound } from '../refusal';
import type { Services } from '../services';

export const toDocument = ({ revision, ...row }: DocumentRow, signer: Signer): SellerDocument => ({
  ...row,
  fileUrl: signedFileUrl(row.id, signer),
});

export async function signerOf({ db, now }: Pick<Scope, 'db' | 'now'>): Promise<Signer> {
  const { linkSecret } = await readInstallation(db);
  return { linkSecret, now };
}

const documentsOf = ({ db, sellerId }: Scope) =>
  db.selectFrom('documents').selectAll().where('sellerId', '=', sellerId);

export async function listDocuments(scope: Scope, paging: Paging) {
  const { narrow, toPage } = pager(['periodStart', 'issuedAt', 'id'], { order: 'desc', ...paging });
  const signer = await signerOf(scope);
  return toPage(await narrow(documentsOf(scope)).execute(), (row) => toDocument(row, signer));
}

export async function requireDocument(scope: Scope, id: string): Promise<SellerDocument> {
  const row = await documentsOf(scope)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('document'));
  return toDocument(row, await signerOf(scope));
}

export async function followLink({ db, now }: Services, link: Link) {
  const signer = await signerOf({ db, now: now() });
  checkLink(link, signer);
  const { pdf, shopName, language, ...row } = await db
    .selectFrom('documents')
    .innerJoin('documentFiles', 'documentFiles.id', 'documents.id')
    .innerJoin('sellers', 'sellers.id', 'documents.sellerId')
    .selectAll('documents')
    .select(['pdf', 'shopName', 'language'])
    .where('documents.id', '=', link.id)
    .executeTakeFirstOrThrow(() => notFound('document'));
  const type = catalogues[language].documents.type[row.type];
  return { pdf, name: documentFileName(toDocument(row, signer), { type, shop: shopName }) };
}
