export default async function slides(app) {
  const { t, tap, see, type, control, back, shot } = app;
  await app.subscribe();
  await app.openTool('slides');
  await shot('empty');

  await type(t('writing.notes'), `${t('slides.examples.first')} #slow`);
  await tap(t('slides.makeOutline'));
  await see(t('job.stage.planning'));
  await shot('working');
  await tap(t('common.cancel'));
  await see(t('job.notCharged'));
  await shot('stopped');

  await type(t('writing.notes'), t('slides.examples.first'));
  await tap(t('slides.makeOutline'));
  await tap(t('slides.slide', { position: 2, title: '' }));
  await shot('outline');
  await tap(t('slides.makeDeck'));
  await see(t('slides.speakerNotes'));
  await shot('deck');
  await tap(t('slides.next'));
  await tap(t('writing.edit'));
  await shot('editing');

  await back();
  await tap(t('history.title'), 'tab');
  await tap(`${t('tools.slides')} ·`);
  await tap(t('slides.next'));
  await shot('saved');
  await tap(t('export.title'));
  await control('PDF').waitFor();
  await shot('export');
}
