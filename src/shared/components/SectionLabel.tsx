import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {SPACING} from '../theme/metrics';
import {Text} from './Text';

export function SectionLabel({children}: {children: string}): ReactElement {
  return (
    <Text role="heading" variant="label" tone="neutral" style={styles.label}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: {
    textTransform: 'uppercase',
    letterSpacing: 0.6,
    fontWeight: '800',
    marginTop: SPACING.sm,
    marginHorizontal: SPACING.xs,
  },
});
