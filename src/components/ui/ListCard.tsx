import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, radius } from '../../theme';
import { Divider } from './Divider';

/** A card of rows, with a line between each two. */
export function ListCard({ children }: PropsWithChildren): ReactElement {
  const rows = Children.toArray(children);
  return (
    <View>
      {Children.map(rows, (row, index) => (
        <ListCardItem first={index === 0} last={index === rows.length - 1}>
          {row}
        </ListCardItem>
      ))}
    </View>
  );
}

/** One row's slice of such a card, for lists that draw only what is in view. */
export function ListCardItem({
  first,
  last,
  children,
}: PropsWithChildren<{ first: boolean; last: boolean }>): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.item, first && styles.first, last && styles.last]}>
      {!first && <Divider inset />}
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  item: {
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
