export default async function chat({ t, tap, see, type, control, openTool, back, shot }) {
  await openTool('study');
  await shot('empty');
  await tap(t('study.examples.first'));
  await tap(`${t('chat.send')} ·`);
  await see(t('billing.plans.yearly'));
  await shot('paywall');
  await tap(t('billing.subscribe'));
  await see(t('consent.title'));
  await shot('consent');
  await tap(t('consent.agree'));
  await control(t('chat.regenerate')).waitFor();
  await shot('answer');

  await type(t('chat.askFollowUp'), '#fail');
  await tap(`${t('chat.send')} ·`);
  await see(t('failure.failed'));
  await shot('failed');

  await type(t('chat.askFollowUp'), '#slow');
  await tap(`${t('chat.send')} ·`);
  await see(t('job.stage.working'));
  await shot('working');
  await back();
  await shot('home');
}
