import {useEffect, useRef, type PropsWithChildren, type ReactElement} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {NotifierRoot} from 'react-native-notifier';
import {SafeAreaInsetsContext, useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from 'zustand';
import {useServices} from '../hooks/useRuntime';
import {RADIUS, SPACING} from '../theme/metrics';
import {createStylesHook, useTheme} from '../theme/theme';
import {Icon} from './Icon';
import {Text} from './Text';

const OFFLINE_MESSAGE = 'Offline — some checks paused';

function OfflineMessage(): ReactElement {
  const styles = useStyles();
  const color = useTheme().colors.onInverseSurface;
  return (
    <View style={styles.message}>
      <Icon name="cloud-off-outline" size={22} color={color} />
      <Text variant="secondaryStrong" color={color} maxFontSizeMultiplier={1.5}>
        {OFFLINE_MESSAGE}
      </Text>
    </View>
  );
}

/** A notifier of its own, in the layout, so that it covers nothing and other banners keep working. */
function OfflineNotifier(): ReactElement {
  const styles = useStyles();
  const notifier = useRef<NotifierRoot>(null);
  useEffect(() => {
    notifier.current?.showNotification({});
    AccessibilityInfo.announceForAccessibility(OFFLINE_MESSAGE);
  }, []);
  return (
    <NotifierRoot
      ref={notifier}
      omitGlobalMethodsHookup
      Component={OfflineMessage}
      duration={0}
      swipeEnabled={false}
      hideOnPress={false}
      containerStyle={styles.notifier}
    />
  );
}

/** Shows the offline banner above its children, which then need no top inset of their own. */
export function OfflineBanner({children}: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {isOnline} = useStore(useServices().connectivity);
  return (
    <View style={[styles.frame, {paddingTop: isOnline ? 0 : insets.top}]}>
      {!isOnline && <OfflineNotifier />}
      <SafeAreaInsetsContext value={isOnline ? insets : {...insets, top: 0}}>
        {children}
      </SafeAreaInsetsContext>
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  frame: {flex: 1, backgroundColor: colors.background},
  notifier: {position: 'relative'},
  message: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: SPACING.lg,
    marginVertical: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.input,
    backgroundColor: colors.inverseSurface,
  },
}));
