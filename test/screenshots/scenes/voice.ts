export default async function voice({ t, tap, see, openTool, subscribe, back, shot }) {
  await subscribe();
  await openTool('voice');
  await tap(t('voice.examples.first'), 'radio');
  await shot('empty');

  await tap(`${t('call.start')} ·`);
  await see('This is a sample answer');
  await shot('speaking');
  await see(t('call.status.listening'));
  await shot('listening');
  await tap(t('voice.mute'), 'switch');
  await shot('muted');

  await tap(t('voice.end'));
  await shot('ended');
  await back();
  await tap(t('history.title'), 'tab');
  await tap(t('voice.examples.first'));
  await see(t('call.status.ended'));
  await shot('saved');
}
