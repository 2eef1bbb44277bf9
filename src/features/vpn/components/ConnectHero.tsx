import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import {isSwitchedOn, type VpnView} from '../../../services/tunnel/tunnelView';
import {Halo} from '../../../shared/components/Halo';
import {Heading} from '../../../shared/components/Heading';
import {HeroSurface} from '../../../shared/components/Hero';
import {Icon} from '../../../shared/components/Icon';
import {Text} from '../../../shared/components/Text';
import {Touchable} from '../../../shared/components/Touchable';
import {formatClockTime} from '../../../shared/format/time';
import {RADIUS, SPACING} from '../../../shared/theme/metrics';
import {HERO_COLORS} from '../../../shared/theme/palette';

const BUTTON_SIZE = 128;

function describeState(vpn: VpnView): {title: string; message: string} {
  switch (vpn.state) {
    case 'unknown':
      return {title: 'Checking', message: 'This takes a moment.'};
    case 'off':
      return {
        title: 'Not connected',
        message: 'Connect to keep what you do private.',
      };
    case 'connecting':
      return {title: 'Connecting', message: 'This takes a moment.'};
    case 'connected':
      return {title: 'Connected', message: 'Your connection is private.'};
    case 'reconnecting':
      return {title: 'Reconnecting', message: 'The connection dropped. We’re trying again.'};
    case 'paused':
      return {title: 'Paused', message: `It turns back on at ${formatClockTime(vpn.until)}.`};
  }
}

interface ConnectHeroProps {
  vpn: VpnView;
  onConnect: () => void;
  onDisconnect: () => void;
}

export function ConnectHero({vpn, onConnect, onDisconnect}: ConnectHeroProps): ReactElement {
  const kind = vpn.state === 'connected' ? 'vpn' : 'inactive';
  const {text, highlight, gradient} = HERO_COLORS[kind];
  const {title, message} = describeState(vpn);
  const isOn = isSwitchedOn(vpn);
  const stopLabel = vpn.state === 'connecting' ? 'Cancel' : 'Disconnect';
  const label = isOn ? stopLabel : 'Connect';
  return (
    <HeroSurface kind={kind} style={styles.surface}>
      <Halo size={184} color={highlight}>
        <Touchable
          label={label}
          onPress={isOn ? onDisconnect : onConnect}
          style={[styles.button, {backgroundColor: text}]}>
          {vpn.state === 'connecting' || vpn.state === 'reconnecting' ? (
            <ActivityIndicator aria-hidden size={44} color={gradient[0]} />
          ) : (
            <Icon name="power" size={56} color={gradient[0]} />
          )}
          <Text variant="secondaryStrong" color={gradient[1]} maxFontSizeMultiplier={1.2}>
            {label}
          </Text>
        </Touchable>
      </Halo>
      <View aria-live="polite" style={styles.text}>
        <Heading variant="title" color={text} isCentered>
          {title}
        </Heading>
        <Text color={text} isCentered>
          {message}
        </Text>
      </View>
    </HeroSurface>
  );
}

const styles = StyleSheet.create({
  surface: {alignItems: 'center', gap: SPACING.sm, paddingBottom: SPACING.xl},
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    borderRadius: RADIUS.full,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  text: {alignSelf: 'stretch', gap: SPACING.xs},
});
