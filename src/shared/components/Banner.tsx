import {SECOND_MS} from '@porchlight/core/time';
import type {ReactElement} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {Notifier} from 'react-native-notifier';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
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
    <View role="alert" style={[styles.banner, {marginTop: insets.top + SPACING.sm}]}>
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

/** Slides a short message over the top of the screen. */
export function showBanner(content: BannerContent): void {
  AccessibilityInfo.announceForAccessibility([content.title, content.message].join(' '));
  const isConfirmation = content.tone === 'success' && !content.message;
  Notifier.showNotification({
    Component: Banner,
    componentProps: {content},
    duration: isConfirmation ? CONFIRMATION_DURATION_MS : MESSAGE_DURATION_MS,
    onPress: content.onPress,
  });
}

export function showErrorBanner(error: unknown): void {
  showBanner({title: describeError(error), tone: 'danger'});
}

const useStyles = createStylesHook(({colors}) => ({
  banner: {
    ...getCardSurface(colors),
    marginHorizontal: SPACING.md,
    boxShadow: `0 6px 20px ${colors.scrim}40`,
  },
}));
