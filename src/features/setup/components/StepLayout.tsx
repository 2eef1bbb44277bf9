import type {PropsWithChildren, ReactElement} from 'react';
import {View} from 'react-native';
import {Button, type ButtonProps} from '../../../shared/components/Button';
import {Screen} from '../../../shared/components/Screen';
import {StateView} from '../../../shared/components/StateView';
import {Text} from '../../../shared/components/Text';
import {RADIUS, SPACING} from '../../../shared/theme/metrics';
import {createStylesHook, useTheme} from '../../../shared/theme/theme';
import {describeStepPosition, SETUP_STEPS, type SetupStep} from '../setupProgress';
import {STEP_TEXTS} from '../wording';
import {useSetup} from '../hooks/useSetup';

interface StepLayoutProps {
  step: SetupStep;
  /** The main action until the step is done. */
  action?: ButtonProps;
  /** Leaves more room for `children`. */
  isCompact?: boolean;
}

export function StepLayout({
  step,
  action,
  isCompact,
  children,
}: PropsWithChildren<StepLayoutProps>): ReactElement {
  const styles = useStyles();
  const {isStacked} = useTheme();
  const {isStepDone, updateProgress} = useSetup();
  const {icon, done, title, message} = STEP_TEXTS[step];
  const doneText = isStepDone[step] ? done : undefined;
  const stepIndex = SETUP_STEPS.indexOf(step);
  const previousStep = SETUP_STEPS[stepIndex - 1];
  const openNextStep = (): void => updateProgress({step: SETUP_STEPS[stepIndex + 1] ?? 'summary'});

  const buttons = (
    <>
      {isStepDone[step] ? (
        <Button label="Next" onPress={openNextStep} />
      ) : (
        action && <Button {...action} />
      )}
      <View style={styles.navigation}>
        {previousStep && (
          <Button
            isCompact
            variant="text"
            label="Previous step"
            onPress={() => updateProgress({step: previousStep})}
          />
        )}
        {!isStepDone[step] && (
          <Button isCompact variant="text" label="Skip for now" onPress={openNextStep} />
        )}
      </View>
    </>
  );

  // With large text, fixed buttons would leave too little room for the step itself.
  return (
    <Screen title="Set-up" footer={isStacked ? undefined : buttons}>
      <View aria-hidden style={styles.progress}>
        {SETUP_STEPS.map((name, index) => (
          <View key={name} style={[styles.segment, index <= stepIndex && styles.reachedSegment]} />
        ))}
      </View>
      <Text aria-live="polite" variant="secondaryStrong" tone="neutral" isCentered>
        {describeStepPosition(step)}
      </Text>
      <StateView
        isCompact={isCompact}
        icon={doneText ? 'check-bold' : icon}
        tone={doneText ? 'success' : 'primary'}
        {...(doneText ?? {title, message})}
      />
      {children}
      {isStacked && buttons}
    </Screen>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  progress: {flexDirection: 'row', gap: SPACING.xs},
  segment: {flex: 1, height: 6, borderRadius: RADIUS.full, backgroundColor: colors.border},
  reachedSegment: {backgroundColor: colors.tones.primary.color},
  navigation: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around'},
}));
