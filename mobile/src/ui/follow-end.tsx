import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useRef, useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { IconButton } from './icon-button.tsx';
import { radius, space, useTheme } from './theme.ts';

const NEAR_END = 32;

interface Scrollable {
  scrollToEnd: (options: { animated: boolean }) => void;
}

/**
 * Keeps growing content scrolled to its end, until the user scrolls up. It follows again when they
 * come back down, and when `subject` changes, as it does with a new question.
 */
export function useFollowEnd(list: RefObject<Scrollable | null>, subject: string | number) {
  const [leftDuring, setLeftDuring] = useState<string | number>();
  const lastOffset = useRef(0);
  const dragging = useRef(false);
  const following = leftDuring !== subject;

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
    if (distanceToEnd < NEAR_END) setLeftDuring(undefined);
    // Content that grows also moves the end away, but only the user moves the offset back.
    else if (contentOffset.y < lastOffset.current) setLeftDuring(subject);
    lastOffset.current = contentOffset.y;
  }

  function keepAtEnd() {
    if (following && !dragging.current) list.current?.scrollToEnd({ animated: false });
  }

  return {
    following,
    jumpToEnd: () => {
      setLeftDuring(undefined);
      list.current?.scrollToEnd({ animated: false });
    },
    scrollProps: {
      onScroll,
      onScrollBeginDrag: () => (dragging.current = true),
      onScrollEndDrag: () => (dragging.current = false),
      onContentSizeChange: keepAtEnd,
      onLayout: keepAtEnd,
      scrollEventThrottle: 32,
    },
  };
}

export function JumpToLatest({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <IconButton
      icon={ArrowDown}
      color="text"
      label={t('common.jumpToLatest')}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors.card, borderColor: colors.line }]}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    bottom: space.sm,
    alignSelf: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
  },
});
