import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {RADIUS, SPACING, TEXT_VARIANTS} from '../theme/metrics';
import type {Tone} from '../theme/palette';
import {createStylesHook} from '../theme/theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

function MarkedLine({marker, text}: {marker: ReactNode; text: string}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <View style={styles.marker}>{marker}</View>
      <Text style={styles.text}>{text}</Text>
    </View>
  );
}

/** Numbered instructions. */
export function Steps({steps}: {steps: readonly string[]}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.list}>
      {steps.map((step, index) => (
        <MarkedLine
          key={step}
          text={step}
          marker={
            <View style={styles.number}>
              <Text variant="label" tone="primary" maxFontSizeMultiplier={1.3}>
                {index + 1}
              </Text>
            </View>
          }
        />
      ))}
    </View>
  );
}

export interface IconLine {
  icon: IconName;
  text: string;
  tone?: Tone;
}

/** Sentences with an icon each, such as the reasons for a verdict. */
export function IconLines({
  lines,
  tone = 'primary',
}: {
  lines: readonly IconLine[];
  tone?: Tone;
}): ReactElement {
  return (
    <View style={useStyles().list}>
      {lines.map(line => (
        <MarkedLine
          key={line.text}
          text={line.text}
          marker={<Icon name={line.icon} tone={line.tone ?? tone} />}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({colors, textScale}) => ({
  list: {gap: SPACING.md},
  line: {flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md},
  marker: {height: TEXT_VARIANTS.body.lineHeight * textScale, justifyContent: 'center'},
  text: {flex: 1},
  number: {
    width: 28,
    height: 28,
    borderRadius: RADIUS.full,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.tones.primary.container,
  },
}));
