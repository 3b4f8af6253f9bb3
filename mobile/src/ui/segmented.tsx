import { StyleSheet, View } from 'react-native';
import { Text } from './text.tsx';
import { radius, space, useTheme } from './theme.ts';
import { Touchable } from './touchable.tsx';

interface SegmentedProps<Value> {
  label: string;
  options: readonly Value[];
  labelOf: (value: Value) => string;
  value: Value;
  onChange: (value: Value) => unknown;
}

export function Segmented<Value extends string | number>({
  label,
  options,
  labelOf,
  value,
  onChange,
}: SegmentedProps<Value>) {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.line }]}
    >
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[styles.segment, option === value && { backgroundColor: colors.card }]}
        >
          <Text
            variant={option === value ? 'strong' : 'body'}
            color={option === value ? 'accent' : 'text'}
            centered
          >
            {labelOf(option)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', padding: 3, borderRadius: radius.card },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.card - 3,
  },
});
