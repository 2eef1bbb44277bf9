import {Children, type PropsWithChildren, type ReactElement} from 'react';
import {View} from 'react-native';
import {SPACING} from '../theme/metrics';
import {createStylesHook} from '../theme/theme';

/** Lays its children out in equal columns, or one below the other when text is large. */
export function Columns({
  children,
  gap = SPACING.sm,
}: PropsWithChildren<{gap?: number}>): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.columns, {gap}]}>
      {Children.map(children, child => child && <View style={styles.column}>{child}</View>)}
    </View>
  );
}

const useStyles = createStylesHook(({isStacked}) => ({
  columns: {flexDirection: isStacked ? 'column' : 'row'},
  column: isStacked ? {} : {flex: 1},
}));
