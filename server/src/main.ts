import { revenueCat } from './billing/revenuecat/revenuecat.ts';
import { RevenueCatSettings } from './billing/revenuecat/settings.ts';
import { readSettings, Settings } from './config.ts';
import { RATE_LIMITS } from './limits.ts';
import { createLog } from './log.ts';
import { withCompatibleText } from './models/compatible/text.ts';
import { geminiModels } from './models/gemini/gemini-models.ts';
import { GeminiSettings } from './models/model-settings.ts';
import { exitOnCrash } from './monitoring/crashes.ts';
import { openServices } from './open-services.ts';
import { runUntilSignal } from './process.ts';
import { startServer } from './start-server.ts';
import { SWEEPS } from './sweeps.ts';

const ProductionSettings = Settings.extend({
  gemini: GeminiSettings,
  revenueCat: RevenueCatSettings,
});

await runUntilSignal(async () => {
  const settings = readSettings(ProductionSettings, process.env);
  const log = createLog(settings.server.LOG_LEVEL);
  const opened = await openServices(settings, log);
  exitOnCrash(log, opened.monitoring);

  const gemini = geminiModels(settings.gemini);
  const models = settings.compatible ? withCompatibleText(gemini, settings.compatible) : gemini;
  const billing = revenueCat(settings.revenueCat);
  const services = { ...opened, models, billing, limits: RATE_LIMITS };
  return (await startServer(services, settings.server, { sweeps: SWEEPS })).stop;
});
