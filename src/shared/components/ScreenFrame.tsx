import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext, type PropsWithChildren, type ReactElement, type ReactNode} from 'react';
import {RefreshControl, View, type RefreshControlProps} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useAsyncAction} from '../hooks/useAsyncAction';
import {SPACING} from '../theme/metrics';
import {createStylesHook, useTheme} from '../theme/theme';
import {BackHeader} from './ScreenHeader';

export interface ScreenFrameProps {
  /** Shows a bar with Back. A tab's first screen omits it and starts its content with `TabHeader`. */
  title?: string;
  headerAction?: ReactNode;
  /** The main action, kept in view below the content. */
  footer?: ReactNode;
}

/** The safe areas, header and footer that `Screen` and `ListScreen` share. */
export function ScreenFrame({
  title,
  headerAction,
  footer,
  children,
}: PropsWithChildren<ScreenFrameProps>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const safeArea = {paddingTop: insets.top, paddingBottom: hasTabBar ? 0 : insets.bottom};
  return (
    <View style={[styles.frame, safeArea]}>
      {title && <BackHeader title={title} action={headerAction} />}
      {children}
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const {colors} = useTheme();
  const refresh = useAsyncAction(async () => onRefresh?.());
  const {color} = colors.tones.primary;
  return (
    onRefresh && (
      <RefreshControl
        refreshing={refresh.isPending}
        onRefresh={refresh.run}
        colors={[color]}
        tintColor={color}
        progressBackgroundColor={colors.surface}
      />
    )
  );
}

const useStyles = createStylesHook(({colors}) => ({
  frame: {flex: 1, backgroundColor: colors.background},
  footer: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    gap: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
