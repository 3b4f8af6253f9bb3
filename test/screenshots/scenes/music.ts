export default async function music({ t, tap, see, page, subscribe, openTool, back, shot }) {
  await subscribe();
  await openTool('music');
  await shot('empty');

  await tap(t('music.examples.first'));
  await tap(`${t('media.generate')} ·`);
  await tap(t('audio.play'));
  await shot('done');

  await page.context().setOffline(true);
  await see(t('connection.offline'));
  await shot('offline');

  await back();
  await tap(t('history.title'), 'tab');
  await tap(t('music.examples.first'));
  await shot('saved');
}
