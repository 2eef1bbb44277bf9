import {LinearGradient} from 'expo-linear-gradient';
import type {PropsWithChildren, ReactElement} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {RADIUS, SPACING} from '../theme/metrics';
import {HERO_COLORS, type HeroKind} from '../theme/palette';
import {createStylesHook, useTheme} from '../theme/theme';
import {Button, type ButtonProps} from './Button';
import {Halo} from './Halo';
import {Heading} from './Heading';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

/** A longer title, such as the name of a network, is set smaller. */
const MAX_LARGE_TITLE_LENGTH = 14;

interface HeroSurfaceProps {
  kind: HeroKind;
  style?: StyleProp<ViewStyle>;
}

export function HeroSurface({
  kind,
  style,
  children,
}: PropsWithChildren<HeroSurfaceProps>): ReactElement {
  return (
    <LinearGradient
      colors={HERO_COLORS[kind].gradient}
      start={{x: 0, y: 0}}
      end={{x: 1, y: 1}}
      style={[useStyles().surface, style]}>
      {children}
    </LinearGradient>
  );
}

interface HeroProps {
  kind: HeroKind;
  icon: IconName;
  title: string;
  message: string;
  action?: ButtonProps;
}

/** The large status at the top of a screen: what is true, then one action. */
export function Hero({
  kind,
  icon,
  title,
  message,
  action,
  children,
}: PropsWithChildren<HeroProps>): ReactElement {
  const styles = useStyles();
  const haloSize = useTheme().isNarrow ? 60 : 88;
  const {text, highlight} = HERO_COLORS[kind];
  return (
    <HeroSurface kind={kind}>
      <View style={styles.summary}>
        <Halo size={haloSize} color={highlight}>
          <Icon name={icon} size={haloSize / 2} color={text} />
        </Halo>
        <View aria-live="polite" style={styles.text}>
          <Heading
            variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
            color={text}>
            {title}
          </Heading>
          <Text color={text}>{message}</Text>
        </View>
      </View>
      {children}
      {action && <Button hero={kind} {...action} />}
    </HeroSurface>
  );
}

const useStyles = createStylesHook(({isStacked}) => ({
  surface: {borderRadius: RADIUS.hero, padding: SPACING.lg, gap: SPACING.md},
  summary: isStacked
    ? {gap: SPACING.sm}
    : {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  text: isStacked ? {} : {flex: 1},
}));
