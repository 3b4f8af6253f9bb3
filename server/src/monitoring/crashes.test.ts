import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { loopbackSentry } from '../../../test/support/loopback-sentry.ts';
import { scratchFolder } from '../../../test/support/scratch-folder.ts';
import { spawnServer } from '../../../test/support/server-process.ts';

const urlOf = (module) => JSON.stringify(new URL(module, import.meta.url));

async function crashBy(statement) {
  const sentry = await loopbackSentry();
  const entry = join(await scratchFolder(), 'crash.mjs');
  await writeFile(
    entry,
    `import { createLog } from ${urlOf('../log.ts')};
     import { exitOnCrash } from ${urlOf('./crashes.ts')};
     import { MonitoringSettings, startMonitoring } from ${urlOf('./monitoring.ts')};
     exitOnCrash(createLog('info'), await startMonitoring(MonitoringSettings.parse(process.env)));
     setTimeout(() => { ${statement} });`,
  );
  const program = spawnServer(entry, sentry.settings);
  return { exitCode: await program.exited, output: program.output(), sentry };
}

test.each(['throw new RangeError()', 'Promise.reject(new RangeError())'])(
  'a crash by `%s` is reported before the process exits',
  async (statement) => {
    const { exitCode, sentry } = await crashBy(statement);

    expect(exitCode).toBe(1);
    expect(sentry.errors()).toMatchObject([{ exception: { values: [{ type: 'RangeError' }] } }]);
  },
);

test('a crash is logged without what its message quotes', async () => {
  const { output } = await crashBy("JSON.parse('my diary')");

  expect(output).toContain('SyntaxError');
  expect(output).not.toContain('diary');
});
