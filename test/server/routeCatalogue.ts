import { formWith, succeeded } from './client';
import { smallJpeg } from './pictures';
import { newSeller, PASSWORD, PDF, SLOT } from './testShop';

/** A shop with one record of every kind. */
export async function stockShop(server, name: string) {
  const shop = await server.openShop({ shopName: name });
  const slot = await shop.addSlot({ locationLabel: name });
  const offer = await shop.addOffer({ name, unit: 'kg', stock: 9999 });
  const reservation = await shop.addReservation(slot, offer, { customerName: name });
  const photo = await succeeded(shop.upload(offer, await smallJpeg()));
  const document = await succeeded(shop.issueDocument());
  return { ...shop, slot, offer, reservation, photo, document };
}

async function bodiesFor({ seller, slot, offer, reservation, order, signIn }) {
  const { refreshToken } = (await signIn()).tokens;
  return {
    'POST /auth/sign-in': { email: seller.email, password: PASSWORD },
    'POST /auth/refresh': { refreshToken },
    'POST /auth/sign-out': { refreshToken },
    'PUT /me': { language: 'fr', defaultLocation: 'Hof', pushToken: 'phone', notifySlotReminder: false },
    'PUT /offers/{id}': { ...offer, baseStock: undefined, baseStockThousandths: undefined },
    'POST /offers/{id}/photos': { file: await smallJpeg(), id: offer.id },
    'POST /slots': { ...SLOT, note: '', repeatWeeks: 2 },
    'PUT /slots/{id}': slot,
    'POST /reservations/{id}/transition': { to: 'confirmed', reason: 'Hail', at: SLOT.startsAt },
    'POST /scan': { token: reservation.qrToken, code: reservation.code },
    'POST /operator/sellers': newSeller(),
    'PUT /operator/sellers/{id}': { locked: false, password: PASSWORD },
    'POST /operator/reservations': order(slot, offer),
    'POST /operator/reservations/{id}/cancel': { reason: 'Ill' },
    'POST /operator/sellers/{id}/documents': {
      file: Buffer.from(PDF),
      type: 'invoice',
      periodStart: '2027-01-01',
      periodEnd: '2027-01-31',
      amountRappen: '100',
    },
  };
}

function paramsFor(pattern: string, shop) {
  const [, kind] = /(\w+)s\/{id}/.exec(pattern) ?? [];
  const [fileId, name] = shop.photo.url.split('/').slice(-2);
  const values = { id: shop[kind]?.id, photoId: shop.photo.id, fileId, name };
  return Object.fromEntries([...pattern.matchAll(/{(\w+)}/g)].map(([, param]) => [param, values[param]]));
}

/** Every route that the server describes, each with a valid request for a shop's records. A new route joins by itself. */
export async function describeRoutes(server, shop) {
  const { paths } = await succeeded(server.anyone.get('/openapi.json'));
  const bodies = await bodiesFor(shop);

  return Object.entries(paths).flatMap(([pattern, operations]) =>
    Object.entries(operations).map(([verb, { tags, parameters = [], requestBody }]) => {
      const method = verb.toUpperCase();
      const name = `${method} ${pattern}`;
      if (requestBody && !bodies[name]) throw new Error(`Add a valid body for ${name}.`);
      const queryNames = parameters
        .filter((parameter) => parameter.in === 'query')
        .map((parameter) => parameter.name);

      function send(client, { params, query, body }) {
        const encode = (value) => encodeURIComponent(String(value).toWellFormed());
        const path = pattern.replace(/{(\w+)}/g, (_, param) => encode(params[param]));
        const { file = '', ...fields } = body ?? {};
        const sent = requestBody?.content['multipart/form-data'] ? formWith(file, fields) : body;
        return client.call(method, `${path}?${new URLSearchParams(query)}`, sent);
      }

      const query = Object.fromEntries(queryNames.map((key) => [key, '']));
      return {
        name,
        access: tags[0],
        send,
        valid: { params: paramsFor(pattern, shop), query, body: bodies[name] },
      };
    }),
  );
}
