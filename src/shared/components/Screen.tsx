import type {PropsWithChildren, ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {SPACING} from '../theme/metrics';
import {ScreenFrame, useRefreshControl, type ScreenFrameProps} from './ScreenFrame';

interface ScreenProps extends ScreenFrameProps {
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
}

/** A scrolling screen whose children are spaced evenly. */
export function Screen({
  onRefresh,
  children,
  ...frameProps
}: PropsWithChildren<ScreenProps>): ReactElement {
  return (
    <ScreenFrame {...frameProps}>
      <ScrollView
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        refreshControl={useRefreshControl(onRefresh)}>
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, padding: SPACING.lg, paddingTop: SPACING.xs, gap: SPACING.md},
});
