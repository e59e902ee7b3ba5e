import { startEditing } from '@/sync/offers/editing';
import { openingOf } from '@/sync/offers/opening';
import { offerFormSchema } from '@domain/schemas/offerForm';

import type { Phone } from '../sync/phone';

/** The offer editor without its screen. */
export function editorOn({ shop }: Phone, { id }: { id?: string } = {}) {
  const editing = startEditing(shop, openingOf(shop, { id }, String).draft);
  const form = () => editing.draft().form;
  const type = (part) => editing.setForm({ ...form(), ...part });

  return {
    ...editing,
    form,
    type,
    async addPhoto(picture: Buffer) {
      const photoId = shop.newId();
      await type({ photoIds: [...form().photoIds, photoId] });
      await editing.keepPhoto(photoId, `data:image/jpeg;base64,${picture.toString('base64')}`);
      return photoId;
    },
    async save(part = {}) {
      await type(part);
      return editing.save(offerFormSchema(editing.draft().base, form().unit).parse(form()));
    },
  };
}
