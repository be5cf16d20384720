import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii, sizes, space } from '@/theme';

/** A card's padding plus its border. */
export const CARD_INSET = sizes.gutter + 1;

export function Card({ style, ...props }: ViewProps) {
  return <View style={[styles.card, style]} {...props} />;
}

function Divider() {
  return <View style={styles.divider} />;
}

/** A card whose children are rows, with a divider between each two. */
export function ListCard({ children, style, ...props }: ViewProps & { children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={[styles.list, style]} {...props}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: sizes.gutter,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  list: { paddingVertical: space.xs },
  divider: { height: 1, backgroundColor: colors.hairline },
});
