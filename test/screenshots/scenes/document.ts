export default async function document(app) {
  const { t, tap, see, type, control, back, shot } = app;
  await app.subscribe();
  await app.openTool('document');
  await shot('empty');

  await type(t('writing.notes'), '#fail');
  await tap(t('document.shorter'));
  await tap(t('document.shorter'));
  await tap(`${t('document.write')} ·`);
  await see(t('failure.failed'));
  await shot('failed');

  await type(t('writing.notes'), t('document.examples.second'));
  await tap(t('common.retry'));
  await app.page.getByRole('heading', { level: 2 }).waitFor();
  await shot('working');
  await control(t('export.title')).waitFor();
  await control(t('common.copy')).scrollIntoViewIfNeeded();
  await shot('done');

  await back();
  await tap(t('history.title'), 'tab');
  await tap(`${t('tools.document')} ·`);
  await control(t('export.title')).waitFor();
  await shot('saved');
  await tap(t('writing.edit'));
  await shot('editing');
}
