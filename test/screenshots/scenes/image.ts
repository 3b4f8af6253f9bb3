export default async function image(app) {
  const { t, tap, see, type, control, subscribe, openTool, back, shot } = app;
  await subscribe();
  await openTool('image');
  await shot('empty');

  await type(t('image.prompt'), '#refuse');
  await tap(`${t('media.generate')} ·`);
  await see(t('failure.refused'));
  await shot('failed');

  await type(t('image.prompt'), t('image.examples.first'));
  await tap(`${t('media.generate')} ·`);
  await see(t('job.safeToLeave'));
  await shot('working');
  await control(t('media.share')).waitFor();
  await shot('done');

  await tap(t('photo.view'));
  await tap(t('photo.zoomIn'));
  await shot('zoomed');
  await tap(t('common.close'));

  await back();
  await tap(t('history.title'), 'tab');
  await tap(t('image.examples.first'));
  await shot('saved');
}
