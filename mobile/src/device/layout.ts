import type { Direction } from '@multitool/contract';
import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

export interface Layout {
  direction: Direction;
  /** Native views take their direction at launch, so changing it reloads the app. */
  reloadAs: (direction: Direction) => Promise<void>;
}

export const phoneLayout: Layout = {
  direction: I18nManager.isRTL ? 'rtl' : 'ltr',
  async reloadAs(direction) {
    I18nManager.allowRTL(direction === 'rtl');
    I18nManager.forceRTL(direction === 'rtl');
    await reloadAppAsync('The layout direction changed');
  },
};
