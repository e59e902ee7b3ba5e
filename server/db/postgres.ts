import { PostgresDialect, type PostgresPool, type PostgresPoolClient } from 'kysely';
import noop from 'lodash/noop';
import { Pool, TypeOverrides, types } from 'pg';

const CONNECT_TIMEOUT_MS = 10_000;
const IDLE_TIMEOUT_MS = 60_000;

/** Far more than the server has, but searches of every length each make one. */
const STATEMENTS_KEPT = 300;

/** PostgreSQL takes longer to plan these queries than to run them, and keeps the plan only of a named one. */
function namingStatements(pool: Pool): PostgresPool {
  const names = new Map<string, string>();
  function nameOf(text: string) {
    if (!names.has(text) && names.size < STATEMENTS_KEPT) names.set(text, `gerla_${names.size}`);
    return names.get(text);
  }

  return {
    async connect() {
      const client = await pool.connect();
      // Another server's migration can spoil a kept plan for good, so a connection with a failure is replaced.
      let hasFailed = false;
      const query = (text: string, values: unknown[]): unknown =>
        client
          .query({ text, values, name: values.length > 0 ? nameOf(text) : undefined })
          .catch((error: unknown) => {
            hasFailed = true;
            throw error;
          });
      return { query: query as PostgresPoolClient['query'], release: () => client.release(hasFailed) };
    },
    end: () => pool.end(),
  };
}

export function postgresDialect(connectionString: string) {
  const bigintAsNumber = new TypeOverrides();
  bigintAsNumber.setTypeParser(types.builtins.INT8, Number);
  const pool = new Pool({
    connectionString,
    types: bigintAsNumber,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    // A server that vanishes in the middle of a write must not keep its seller's row lock.
    idle_in_transaction_session_timeout: IDLE_TIMEOUT_MS,
  });
  // A lost connection fails the query that uses it and is replaced. Unheard, the event would end the process.
  pool.on('error', noop).on('connect', (client) => client.on('error', noop));
  return new PostgresDialect({ pool: namingStatements(pool) });
}
