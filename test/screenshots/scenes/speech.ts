export default async function speech(app) {
  const { t, tap, see, back, shot, page } = app;
  await app.subscribe();
  await tap(t('home.dictate'));
  await page.waitForTimeout(2500);
  await shot('dictating');
  await page.context().setOffline(true);
  await tap(t('common.stop'));
  await see(t('dictation.kept'));
  await page.context().setOffline(false);
  await shot('dictation-kept');
  await tap(`${t('dictation.insert')} ·`);
  await app.control(t('common.cancel')).waitFor();
  await shot('dictation-working');

  await tap(`${t('chat.send')} ·`);
  await tap(`${t('tools.tts')} ·`);
  await app.control(t('reading.stop')).waitFor();
  await page.getByText(t('reading.preparing')).waitFor({ state: 'hidden' });
  await shot('reading');
  await back();
  await shot('reading-elsewhere');
}
