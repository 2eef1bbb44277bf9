import {LinearGradient} from 'expo-linear-gradient';
import type {PropsWithChildren, ReactElement} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {RADIUS, SPACING} from '../theme/metrics';
import {HERO_COLORS, type HeroKind} from '../theme/palette';
import {createStylesHook} from '../theme/theme';
import {Button, type ButtonProps} from './Button';
import {Halo} from './Halo';
import {Heading} from './Heading';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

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
export function Hero({kind, icon, title, message, action}: HeroProps): ReactElement {
  const styles = useStyles();
  const {text, highlight} = HERO_COLORS[kind];
  return (
    <HeroSurface kind={kind}>
      <View style={styles.summary}>
        <Halo size={88} color={highlight}>
          <Icon name={icon} size={44} color={text} />
        </Halo>
        <View aria-live="polite" style={styles.text}>
          <Heading variant="title" color={text}>
            {title}
          </Heading>
          <Text color={text}>{message}</Text>
        </View>
      </View>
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
