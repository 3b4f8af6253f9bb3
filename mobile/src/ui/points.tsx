import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon.tsx';
import { Text } from './text.tsx';
import { space } from './theme.ts';

/** A short list of promises or facts. */
export function Points({ points }: { points: string[] }) {
  return (
    <View style={styles.list}>
      {points.map((point) => (
        <View key={point} style={styles.point}>
          <Icon glyph={Check} color="accent" />
          <Text style={styles.words}>{point}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm, paddingHorizontal: space.xs },
  point: { flexDirection: 'row', gap: space.md },
  words: { flex: 1 },
});
