import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {MIN_TARGET_SIZE, RADIUS} from '../theme/metrics';
import type {Tone} from '../theme/palette';
import {useTheme} from '../theme/theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

/** Shows an icon, or the first letter of `initialOf`. */
type IconWellProps = {tone?: Tone} & ({icon: IconName} | {initialOf: string});

export function IconWell({tone = 'primary', ...content}: IconWellProps): ReactElement {
  const {container} = useTheme().colors.tones[tone];
  return (
    <View aria-hidden style={[styles.well, {backgroundColor: container}]}>
      {'icon' in content ? (
        <Icon name={content.icon} tone={tone} size={26} />
      ) : (
        <Text variant="heading" tone={tone} maxFontSizeMultiplier={1}>
          {[...content.initialOf.trim()][0]?.toUpperCase()}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  well: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: RADIUS.input + 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
