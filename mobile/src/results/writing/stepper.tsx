import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/card.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { Text } from '../../ui/text.tsx';
import { space } from '../../ui/theme.ts';

interface StepperProps {
  /** From least to most. */
  options: readonly number[];
  value: number;
  valueLabel: string;
  lessLabel: string;
  moreLabel: string;
  onChange: (value: number) => void;
}

export function Stepper({
  options,
  value,
  valueLabel,
  lessLabel,
  moreLabel,
  onChange,
}: StepperProps) {
  const stepTo = (next: number | undefined) => ({
    // A screen reader stays on the button, and says its value again when that changes.
    'aria-valuetext': valueLabel,
    disabled: next === undefined,
    onPress: () => onChange(next ?? value),
    style: styles.button,
  });
  const less = options.findLast((option) => option < value);
  const more = options.find((option) => option > value);
  return (
    <Card style={styles.card}>
      <IconButton icon={Minus} color="accent" label={lessLabel} {...stepTo(less)} />
      <Text variant="strong" centered style={styles.value}>
        {valueLabel}
      </Text>
      <IconButton icon={Plus} color="accent" label={moreLabel} {...stepTo(more)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: space.xs },
  button: { width: 64 },
  value: { flex: 1 },
});
