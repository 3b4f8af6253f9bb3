import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, space, useTheme } from './theme.ts';

export function Card({ style, ...props }: ViewProps) {
  const { colors } = useTheme();
  return <View {...props} style={[styles.card, { backgroundColor: colors.card }, style]} />;
}

function Divider() {
  const { colors } = useTheme();
  return <View style={[styles.divider, { backgroundColor: colors.line }]} />;
}

/** A card of rows with lines between them. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <Card style={styles.rows}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

interface GroupedCellProps {
  first: boolean;
  last: boolean;
  children: ReactNode;
}

/** One row's share of a `RowGroup`, for a list that is too long to draw whole. */
export function GroupedCell({ first, last, children }: GroupedCellProps) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.cell,
        { backgroundColor: colors.card },
        first && styles.first,
        last && styles.last,
      ]}
    >
      {!first && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, padding: space.lg, gap: space.md },
  rows: { padding: 0, gap: 0, overflow: 'hidden' },
  divider: { height: 1, marginHorizontal: space.lg },
  cell: { overflow: 'hidden' },
  first: { borderTopStartRadius: radius.card, borderTopEndRadius: radius.card },
  last: { borderBottomStartRadius: radius.card, borderBottomEndRadius: radius.card },
});
