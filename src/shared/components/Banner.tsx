import {SECOND_MS} from '@porchlight/core/time';
import type {ReactElement} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {Notifier, NotifierRoot} from 'react-native-notifier';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStore, useStore} from 'zustand';
import {describeError} from '../format/errors';
import {SPACING} from '../theme/metrics';
import type {Tone} from '../theme/palette';
import {createStylesHook} from '../theme/theme';
import {getCardSurface} from './Card';
import {Icon, type IconName} from './Icon';
import {ListRow} from './ListRow';

const CONFIRMATION_DURATION_MS = 3 * SECOND_MS;
const MESSAGE_DURATION_MS = 8 * SECOND_MS;

export interface BannerContent {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  onPress?: () => void;
}

function Banner({content}: {content: BannerContent}): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {title, message, tone = 'primary', icon, onPress} = content;
  return (
    <View style={[styles.banner, {marginTop: insets.top + SPACING.sm}]}>
      <ListRow
        title={title}
        subtitle={message}
        tone={tone}
        icon={icon ?? (tone === 'success' ? 'check-circle' : 'alert-circle')}
        trailing={onPress && <Icon name="chevron-right" />}
      />
    </View>
  );
}

const shownContentStore = createStore<BannerContent | null>(() => null);

/** The notifier only moves a closed banner off the screen, where a screen reader would still find it. */
export function BannerHost(): ReactElement {
  const styles = useStyles();
  const isShown = useStore(shownContentStore) !== null;
  return (
    <View style={[styles.host, !isShown && styles.hidden]}>
      <NotifierRoot />
    </View>
  );
}

/** Slides a short message over the top of the screen. */
export function showBanner(content: BannerContent): void {
  AccessibilityInfo.announceForAccessibility([content.title, content.message].join(' '));
  const isConfirmation = content.tone === 'success' && !content.message;
  shownContentStore.setState(content, true);
  Notifier.showNotification({
    Component: Banner,
    componentProps: {content},
    duration: isConfirmation ? CONFIRMATION_DURATION_MS : MESSAGE_DURATION_MS,
    onPress: content.onPress,
    onHidden: () => shownContentStore.setState(shown => (shown === content ? null : shown), true),
  });
}

export function showErrorBanner(error: unknown): void {
  showBanner({title: describeError(error), tone: 'danger'});
}

const useStyles = createStylesHook(({colors}) => ({
  host: {position: 'absolute', top: 0, left: 0, right: 0, bottom: 0, pointerEvents: 'box-none'},
  hidden: {display: 'none'},
  banner: {
    ...getCardSurface(colors),
    marginHorizontal: SPACING.md,
    boxShadow: `0 6px 20px ${colors.scrim}40`,
  },
}));
