import type {PropsWithChildren, ReactElement} from 'react';
import {KeyboardAvoidingView, ScrollView, useWindowDimensions, View} from 'react-native';
import Modal from 'react-native-modal';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {RADIUS, SPACING} from '../theme/metrics';
import type {Tone} from '../theme/palette';
import {createStylesHook, useTheme} from '../theme/theme';
import {Button, type ButtonProps} from './Button';
import {Heading} from './Heading';
import type {IconName} from './Icon';
import {IconWell} from './IconWell';
import {Text} from './Text';

interface DialogProps {
  isVisible: boolean;
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  /** Most recommended first. The dismiss button follows them. */
  actions: ButtonProps[];
  /** Null omits the button, when one of `actions` is the way out. */
  dismissLabel?: string | null;
  onDismiss: () => void;
}

/** The only use of react-native-modal, which needs an API that React Native 0.87 removes. */
export function Dialog({
  isVisible,
  icon,
  tone,
  title,
  message,
  actions,
  dismissLabel = 'Cancel',
  onDismiss,
  children,
}: PropsWithChildren<DialogProps>): ReactElement {
  const styles = useStyles();
  const {colors, isShort} = useTheme();
  const {width, height} = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      isVisible={isVisible}
      aria-label={title}
      deviceWidth={width}
      deviceHeight={height}
      statusBarTranslucent
      backdropColor={colors.scrim}
      backdropOpacity={0.6}
      backdropTransitionOutTiming={1}
      animationIn={isMotionReduced ? 'fadeIn' : 'fadeInUp'}
      animationOut="fadeOut"
      animationOutTiming={150}
      onBackdropPress={onDismiss}
      onBackButtonPress={onDismiss}
      style={styles.modal}>
      {/* The library's `avoidKeyboard` works only on iOS, and edge-to-edge Android does not resize. */}
      <KeyboardAvoidingView behavior="padding" style={styles.frame}>
        <View
          style={[
            styles.sheet,
            {marginTop: insets.top + SPACING.md, marginBottom: insets.bottom + SPACING.md},
          ]}>
          <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
            {!isShort && <IconWell icon={icon} tone={tone} />}
            <Heading>{title}</Heading>
            {message && <Text>{message}</Text>}
            {children}
            <View style={styles.actions}>
              {actions.map(action => (
                <Button key={action.label} {...action} />
              ))}
              {dismissLabel && (
                <Button variant="text" tone="neutral" label={dismissLabel} onPress={onDismiss} />
              )}
            </View>
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  modal: {margin: 0},
  frame: {
    flex: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.md,
    pointerEvents: 'box-none',
  },
  sheet: {flexShrink: 1, borderRadius: RADIUS.hero, backgroundColor: colors.surface},
  content: {padding: SPACING.xl, gap: SPACING.md},
  actions: {gap: SPACING.sm, marginTop: SPACING.sm},
}));
