import { readSettings, Settings } from './config.ts';
import { createLog } from './log.ts';
import { openServices } from './open-services.ts';
import { moderate } from './reports/commands.ts';

try {
  const services = await openServices(readSettings(Settings, process.env), createLog('error'));
  console.log(await moderate(services, process.argv.slice(2)).finally(services.close));
} catch (error) {
  console.error((error as Error).message);
  process.exit(1);
}
