import {Children, isValidElement, type PropsWithChildren, type ReactElement} from 'react';
import {View} from 'react-native';
import {Divider} from 'react-native-paper';
import {RADIUS, SPACING} from '../theme/metrics';
import {createStylesHook} from '../theme/theme';

interface ListGroupItemProps {
  isFirst: boolean;
  isLast: boolean;
}

/** One row's part of a bordered group, for virtualized lists that render rows one by one. */
export function ListGroupItem({
  isFirst,
  isLast,
  children,
}: PropsWithChildren<ListGroupItemProps>): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider style={styles.divider} />}
      {children}
    </View>
  );
}

/** A bordered card of rows with dividers. */
export function ListGroup({children}: PropsWithChildren): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <ListGroupItem key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </ListGroupItem>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  item: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    overflow: 'hidden',
  },
  first: {borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card},
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  divider: {height: 1, marginHorizontal: SPACING.lg},
}));
