import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { DRIVER_SETTINGS } from '../support/database.ts';
import { FAULTS } from './faults.ts';

const ENTRY = join(import.meta.dirname, 'faulty-server.ts');
const START_ATTEMPTS = 20;

/** A server process with a supervisor, which starts another in its place when it is killed. */
export function supervisedServer({ databaseUrl, mediaDir, seed }, journal) {
  let starts = 0;
  let isStopped = false;
  let child;
  let exited;
  const server = { url: undefined, pid: undefined, start, stop, killAndRestart };

  /** A server that meets a database fault while it starts gives up, and is started again. */
  async function start() {
    for (let attempt = 0; attempt < START_ATTEMPTS; attempt++) {
      if (isStopped) return;
      const ready = await launch();
      if (!ready) continue;
      const running = child;
      void exited.then((stderr) => {
        server.url = undefined;
        if (!running.killed) journal.note('crashed', { stderr });
      });
      Object.assign(server, { url: `http://127.0.0.1:${ready.port}`, pid: ready.pid });
      return;
    }
    throw new Error(`The server does not start:\n${await exited}`);
  }

  function launch() {
    const env = {
      ...DRIVER_SETTINGS,
      DATABASE_URL: databaseUrl,
      MEDIA_DIR: mediaDir,
      HOST: '127.0.0.1',
      PORT: '0',
      FAULT_SEED: `${seed},${starts++}`,
    };
    child = spawn(process.execPath, [ENTRY], { env });
    exited = Promise.all([text(child.stderr), once(child, 'close')]).then(([stderr]) => stderr);

    return new Promise((resolve) => {
      void exited.then(() => resolve(undefined));
      createInterface(child.stdout).on('line', (line) => {
        // A kill can cut the last line short.
        if (!line.endsWith('"}')) return;
        const { msg, ...fields } = JSON.parse(line);
        if (msg === 'ready') resolve(fields);
        else if (msg !== 'request') journal.note(msg, fields);
        else if (fields.status === 500) journal.note('answered 500', fields);
      });
    });
  }

  async function kill() {
    // The port is about to be free for any other program, so no phone may go on using it.
    server.url = undefined;
    child?.kill('SIGKILL');
    await exited;
  }

  function stop() {
    isStopped = true;
    return kill();
  }

  async function killAndRestart() {
    journal.struck(FAULTS.kill);
    journal.note('killed', { pid: server.pid });
    await kill();
    await start();
  }
  return server;
}
