export default async function solve(app) {
  const { t, tap, see, type, control, page, subscribe, openTool, back, shot } = app;
  await subscribe();
  await openTool('solve');
  await control(t('photo.camera')).click({ trial: true });
  await shot('camera');
  await tap(t('photo.camera'));
  await see(t('solve.cropHint'));
  await shot('crop');

  await tap(`${t('solve.start')} ·`);
  await control(t('chat.regenerate')).waitFor();
  await shot('answer');

  await back();
  await openTool('solve');
  await tap(t('photo.camera'));
  await type(t('solve.note'), '#unreadable');
  await tap(`${t('solve.start')} ·`);
  await see(t('failure.unreadable'));
  await shot('unreadable');

  await back();
  await page.evaluate(() => localStorage.setItem('denied', 'camera'));
  await openTool('solve');
  await see(t('permission.camera.title'));
  await shot('denied');
}
