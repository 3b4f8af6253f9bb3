export default async function research(app) {
  const { t, tap, see, type, control, back, shot } = app;
  const firstSource = t('research.source', { position: 1, title: '' });
  await app.subscribe();
  await app.openTool('research');
  await shot('empty');

  await type(t('research.topic'), '#fail');
  await tap(t('research.start'));
  await see(t('failure.failed'));
  await shot('failed');

  await type(t('research.topic'), t('research.examples.first'));
  await tap(t('credits.unit.deep'), 'radio');
  await tap(t('common.retry'));
  await app.page.locator('[aria-live]').getByText(t('job.stage.reading')).waitFor();
  await shot('working');
  await control(t('writing.makeSlides')).waitFor();
  await shot('report');
  await app.page.locator('iframe').scrollIntoViewIfNeeded();
  await shot('sources');
  await tap(firstSource, 'link');
  await shot('browser');

  await back();
  await back();
  await tap(t('history.title'), 'tab');
  await tap(`${t('tools.research')} ·`);
  await control(firstSource, 'link').waitFor();
  await shot('saved');
}
