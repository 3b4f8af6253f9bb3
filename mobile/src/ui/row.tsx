import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon, type Glyph } from './icon.tsx';
import { Text } from './text.tsx';
import { space, type ColorName } from './theme.ts';
import { Touchable, type Action } from './touchable.tsx';

export const ROW_STYLE: ViewStyle = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: space.md,
  minHeight: 52,
  paddingHorizontal: space.lg,
  paddingVertical: space.sm,
};

interface RowProps {
  title: string;
  detail?: string;
  icon?: Glyph;
  color?: ColorName;
  /** Shown at the row's end. */
  children?: ReactNode;
}

function RowContent({ title, detail, icon, color, children }: RowProps) {
  return (
    <>
      {icon && <Icon glyph={icon} color={color ?? 'muted'} size={20} />}
      <View style={styles.words}>
        <Text color={color}>{title}</Text>
        {detail !== undefined && (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        )}
      </View>
      {children}
    </>
  );
}

export function Row(props: RowProps) {
  return (
    <View accessible style={ROW_STYLE}>
      <RowContent {...props} />
    </View>
  );
}

type ActionRowProps = RowProps & { onPress: Action; disabled?: boolean };

/** A row that does something. */
export function ActionRow({ onPress, disabled, ...props }: ActionRowProps) {
  return (
    <Touchable onPress={onPress} disabled={disabled} style={ROW_STYLE}>
      <RowContent {...props} />
    </Touchable>
  );
}

/** A row that leads somewhere. */
export function LinkRow(props: ActionRowProps) {
  return (
    <ActionRow {...props}>
      <Icon glyph={ChevronRight} color="muted" size={18} mirrors />
    </ActionRow>
  );
}

/** One of several rows, of which one is chosen. */
export function ChoiceRow({
  chosen,
  onPress,
  ...props
}: RowProps & { chosen: boolean; onPress: Action }) {
  return (
    <Touchable role="radio" aria-checked={chosen} onPress={onPress} style={ROW_STYLE}>
      <RowContent {...props}>{chosen && <Icon glyph={Check} color="accent" />}</RowContent>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1 },
});
