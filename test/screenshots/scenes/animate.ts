export default async function animate({ t, tap, see, control, subscribe, openTool, back, shot }) {
  await subscribe();
  await openTool('animate');
  await shot('empty');

  await tap(t('photo.camera'));
  await tap(t('animate.examples.first'));
  await tap(`${t('media.generate')} ·`);
  await see(t('job.safeToLeave'));
  await shot('working');
  await control(t('media.share')).waitFor();
  await shot('done');

  await back();
  await tap(t('history.title'), 'tab');
  await tap(t('animate.examples.first'));
  await shot('saved');
}
