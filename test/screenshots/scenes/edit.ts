export default async function edit({ t, tap, see, type, control, subscribe, openTool, shot }) {
  await subscribe();
  await openTool('edit');
  await shot('empty');

  await tap(t('photo.camera'));
  await control(t('photo.remove')).waitFor();
  await shot('photo');
  await tap(t('edit.examples.first'));
  await tap(`${t('edit.start')} ·`);
  await see(t('job.safeToLeave'));
  await shot('working');

  await type(t('edit.nextPrompt'), t('edit.examples.third'));
  await tap(`${t('edit.again')} ·`);
  await control(t('edit.version', { number: 2 }), 'radio').waitFor();
  await shot('done');

  await type(t('edit.nextPrompt'), '#fail');
  await tap(`${t('edit.again')} ·`);
  await see(t('failure.failed'));
  await shot('failed');
}
