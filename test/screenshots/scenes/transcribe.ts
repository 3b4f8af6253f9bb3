import { silence } from '../../support/sample-files.ts';

export default async function transcribe(app) {
  const { t, tap, see, control, openTool, back, shot, page } = app;
  const importFile = (name, buffer) => app.pickWith(t('transcribe.import'), buffer, name);

  await app.subscribe();
  await openTool('transcribe');
  await shot('empty');
  await tap(t('recording.record'));
  await page.waitForTimeout(4500);
  await shot('recording');
  await back();
  await shot('recording-elsewhere');
  await tap(t('recording.running'));
  await tap(t('recording.finish'));
  await see(t('transcribe.saved.title'));
  await shot('ready');

  await back();
  await openTool('transcribe');
  await importFile('notes.txt', Buffer.from('No sound here'));
  await see(t('failure.unsupported_media'));
  await shot('unsupported');
  await tap(t('transcribe.startOver'));
  await importFile('Memo.wav', (await silence(61)).fill('#fail', 1000));
  await tap(`${t('transcribe.start')} ·`);
  await see(t('failure.failed'));
  await shot('failed');

  await back();
  await openTool('transcribe');
  await importFile('Team meeting.wav', await silence(410));
  await tap(`${t('transcribe.start')} ·`);
  await shot('working');
  await control(t('common.copy')).waitFor();
  await page.context().setOffline(true);
  await back();
  await tap(t('history.title'), 'tab');
  await shot('history');
  await tap('Team meeting');
  await page.getByRole('button', { name: 'So the words' }).first().click();
  await shot('saved');
}
