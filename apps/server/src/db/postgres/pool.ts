import { Socket } from "node:net";
import pg from "pg";

const CONNECT_MS = 5000;
const STATEMENT_MS = 8000;
const SILENCE_MS = 10_000;
const IDLE_IN_TRANSACTION_MS = 5000;

export const connectionTo = (url: string): pg.ClientConfig => ({
  connectionString: url,
  application_name: "shared-photo-booth",
  connectionTimeoutMillis: CONNECT_MS,
  keepAlive: true,
  keepAliveInitialDelayMillis: SILENCE_MS,
});

// Counts and sums come as 64-bit integers, which pg would hand over as text.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

/** A lost connection fails its query and leaves the pool. Unheard, it would end the process. */
const survive = () => undefined;

/** With no limit on a statement's time, for migrations. */
export const createPatientPool = (config: pg.PoolConfig): pg.Pool =>
  new pg.Pool(config)
    .on("error", survive)
    .on("connect", (client) => client.on("error", survive));

/** Nothing waits for long, whether the database refuses, hangs or vanishes. */
export function createPool(url: string, max: number): pg.Pool {
  const socketOf = ({ connection: { stream } }: pg.PoolClient) =>
    stream instanceof Socket ? stream : undefined;
  return createPatientPool({
    ...connectionTo(url),
    max,
    statement_timeout: STATEMENT_MS,
    // An instance that vanishes in a transaction must not keep its booths locked.
    idle_in_transaction_session_timeout: IDLE_IN_TRANSACTION_MS,
  })
    .on("connect", (client) => {
      const socket = socketOf(client);
      socket?.on("timeout", () => socket.destroy());
    })
    .on("acquire", (client) => socketOf(client)?.setTimeout(SILENCE_MS))
    .on("release", (_, client) => socketOf(client)?.setTimeout(0));
}
