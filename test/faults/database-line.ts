import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import pg from 'pg';
import { FAULTS } from './faults.ts';

const REPLIES_PER_LOSS = 600;

/**
 * The servers' way to the run's database, through a relay that can be cut. It also loses replies,
 * which leaves a server not knowing whether its write was committed.
 */
export async function openDatabaseLine(databaseUrl, chance, journal) {
  const { host, port } = new pg.Client(databaseUrl);
  const postgres = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const connections = new Set();
  let awayUntil = 0;

  const relay = createServer({ noDelay: true }, (near) => {
    if (Date.now() < awayUntil) return cut(near, FAULTS.outage);
    const far = connect({ ...postgres, noDelay: true });
    const close = () => {
      connections.delete(near);
      near.destroy();
      far.destroy();
    };
    connections.add(near);
    near.on('error', close).on('close', close).pipe(far);
    far.on('error', close).on('close', close);
    far.on('data', (reply) => {
      if (chance.oneIn(REPLIES_PER_LOSS)) cut(near, FAULTS.lostReply);
      else near.write(reply);
    });
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  function cut(connection, fault) {
    journal.struck(fault);
    connection.destroy();
  }

  const url = new URL(databaseUrl);
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', relay.address().port);
  return {
    url: url.href,
    /** Cuts every connection, and refuses new ones for a while. */
    cutFor(milliseconds) {
      awayUntil = Date.now() + milliseconds;
      for (const connection of connections) cut(connection, FAULTS.cut);
    },
    close: () => relay.close(),
  };
}
