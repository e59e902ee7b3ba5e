import type { SellerSettings } from '@domain/schemas/seller';

import type { Shop } from './shop';

/** Queues a setting unless the seller already has that value. */
export async function changeSetting<Name extends keyof SellerSettings>(
  shop: Shop,
  name: Name,
  value: Required<SellerSettings>[Name],
) {
  const current: Required<SellerSettings> = shop.view.getState().seller;
  if (current[name] !== value) await shop.saveSettings({ [name]: value });
}
