import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';
import { phoneLayout } from './layout.ts';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));

const allowRTL = jest.spyOn(I18nManager, 'allowRTL');
const forceRTL = jest.spyOn(I18nManager, 'forceRTL');

test('right to left is forced before the app reloads', async () => {
  let forcedByThen;
  reloadAppAsync.mockImplementationOnce(() => (forcedByThen = forceRTL.mock.lastCall));

  await phoneLayout.reloadAs('rtl');

  expect(forcedByThen).toEqual([true]);
});

test('left to right also overrules a phone that is set to Arabic', async () => {
  await phoneLayout.reloadAs('ltr');

  expect(allowRTL).toHaveBeenCalledWith(false);
});
