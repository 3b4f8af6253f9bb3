import Trash2 from 'lucide-react-native/icons/trash-2';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useDirection } from '../../ui/direction.ts';
import { IconButton } from '../../ui/icon-button.tsx';
import { useTheme } from '../../ui/theme.ts';
import type { Action } from '../../ui/touchable.tsx';

interface SwipeToDeleteProps {
  rowId: string;
  onDelete: Action;
  children: ReactNode;
}

/** Reveals Delete at the row's end. A screen reader uses the row's own action instead. */
export function SwipeToDelete({ rowId, onDelete, children }: SwipeToDeleteProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const swipeable = useRef<SwipeableMethods>(null);
  // The list reuses this view for other rows, which must not inherit an open swipe.
  useEffect(() => swipeable.current?.reset(), [rowId]);

  const renderDelete = () => (
    <IconButton
      aria-hidden
      icon={Trash2}
      color="onAccent"
      label={t('common.delete')}
      onPress={onDelete}
      style={[styles.action, { backgroundColor: colors.danger }]}
    />
  );
  // The library's sides are physical ones.
  const side =
    useDirection() === 'rtl'
      ? { renderLeftActions: renderDelete }
      : { renderRightActions: renderDelete };

  return (
    <Swipeable
      ref={swipeable}
      overshootFriction={8}
      childrenContainerStyle={{ backgroundColor: colors.card }}
      {...side}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({ action: { width: 80 } });
