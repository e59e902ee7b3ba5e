import type { Credentials, NewSeller } from '@domain/schemas/seller';

import type { Clock } from '../clock';
import { createApiCaller, type Send } from './apiCaller';
import { openShop } from './shop';

/** Everyone outside the app, acting through the real routes: the operator, customers and other phones. */
export function createMarketplace(send: Send, operatorKey: string, clock: Clock) {
  const operator = createApiCaller(send, { token: () => operatorKey });
  const shopOf = ({ email, password }: Credentials) =>
    openShop({ email, password }, { send, operator, clock });
  let sellers = 0;

  return {
    operator,
    shopOf,
    async addSeller(details: Partial<NewSeller> = {}) {
      const seller: NewSeller = {
        email: `seller${++sellers}@example.ch`,
        password: 'alpine-meadow',
        shopName: 'Hof Sonnhalde',
        canton: 'BE',
        defaultLocation: 'Bundesplatz, Bern',
        language: 'en',
        ...details,
      };
      await operator.post('/operator/sellers', seller);
      return shopOf(seller);
    },
  };
}

export type Marketplace = ReturnType<typeof createMarketplace>;
