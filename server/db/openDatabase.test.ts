import { createTestDatabase, POSTGRES_URL } from '@test/server/testDatabase';

import { openDatabase } from './openDatabase';

(POSTGRES_URL ? test : test.skip)(
  'a PostgreSQL database that cannot hold every name is refused',
  async () => {
    const { url, drop } = await createTestDatabase(
      undefined,
      "encoding 'LATIN1' locale 'C' template template0",
    );
    await expect(openDatabase(url).finally(drop)).rejects.toThrow('not UTF8');
  },
);
