import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADIUS} from '../theme/metrics';

interface HaloProps {
  size: number;
  color: string;
}

/** Two concentric discs behind a large icon. */
export function Halo({size, color, children}: PropsWithChildren<HaloProps>): ReactElement {
  const innerSize = 0.82 * size;
  return (
    <View style={[styles.disc, {width: size, height: size}]}>
      <View style={[styles.disc, styles.outerDisc, {backgroundColor: color}]} />
      <View style={[styles.disc, {width: innerSize, height: innerSize, backgroundColor: color}]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {borderRadius: RADIUS.full, alignItems: 'center', justifyContent: 'center'},
  outerDisc: {position: 'absolute', width: '100%', height: '100%', opacity: 0.55},
});
