import { cuttableLine } from '../../preview/call-line.ts';

export default async function interpret(app) {
  const { t, tap, see, openTool, subscribe, back, shot } = app;
  const line = await cuttableLine(app);
  await subscribe();
  await openTool('interpret');
  await tap(t('interpret.theirs'));
  await shot('languages');
  await tap('日本語', 'radio');
  await shot('empty');

  await tap(`${t('call.start')} ·`);
  await see(t('call.status.listening'));
  await shot('listening');
  await see('頭痛の薬は置いていますか？');
  await shot('first-line');
  await see('これはサンプルです');
  await see(t('call.status.listening'));
  await line.cut();
  await shot('reconnecting');
  line.mend();
  await see(t('call.status.listening'));
  await shot('second-line');

  await tap(t('common.stop'));
  await shot('ended');
  await back();
  await tap(t('history.title'), 'tab');
  await tap('頭痛の薬');
  await see(t('call.status.ended'));
  await shot('saved');
}
