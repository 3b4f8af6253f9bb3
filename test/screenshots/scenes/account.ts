export default async function account(app) {
  const { t, page, tap, see, control, subscribe, openTool, back, shot } = app;
  await tap(t('history.title'), 'tab');
  await shot('history-empty');
  await subscribe();
  for (const tool of ['study', 'chat']) {
    await openTool(tool);
    await tap(t(`${tool}.examples.third`));
    await tap(`${t('chat.send')} ·`);
    await control(t('chat.regenerate')).waitFor();
    if (tool === 'study') await back();
  }

  await tap(t('report.action'));
  await tap(t('report.reasons.inaccurate'), 'radio');
  await shot('report');
  await tap(t('report.submit'));
  await see(t('report.sent'));
  await shot('report-sent');
  await tap(t('common.done'));
  await back();
  await tap(t('history.title'), 'tab');
  await shot('history');

  await tap(t('settings.title'), 'tab');
  await shot('settings');
  const pages = {
    language: t('settings.language'),
    voice: t('settings.voice'),
    support: t('support.title'),
  };
  for (const [name, title] of Object.entries(pages)) {
    await tap(title);
    await shot(name);
    await back();
  }
  await tap(t('credits.title'));
  await see(t('credits.ledger.grant'));
  await shot('credits');
  await tap(t('credits.prices'), 'radio');
  await shot('prices');

  await page.goto(new URL('/sheets/not-enough-credits?needed=600', page.url()).href);
  await see(t('billing.upgrade.action'));
  await shot('not-enough-credits');
  await tap(t('common.close'));
  await page.context().setOffline(true);
  await see(t('connection.offline'));
  await shot('offline');
}
