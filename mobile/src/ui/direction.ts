import { directionOf, type Direction } from '@multitool/contract';
import { createContext, use } from 'react';
import type { ViewStyle } from 'react-native';

export const DirectionContext = createContext<Direction>('ltr');

/** For what runs from left to right in every language, such as a photo or a time line. */
export const UNMIRRORED: ViewStyle = { direction: 'ltr' };

/** The interface's direction. */
export function useDirection(): Direction {
  return use(DirectionContext);
}

// Notes run to 100,000 characters and are judged again at each keystroke.
const SAMPLE_LENGTH = 1000;

/** A text's own direction, or the interface's if it has none. */
export function useDirectionOf(text: string): Direction {
  return directionOf(text.slice(0, SAMPLE_LENGTH), useDirection());
}
