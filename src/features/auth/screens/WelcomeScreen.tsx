import {requestCodeCallable} from '@porchlight/core/api/auth';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {getErrorDetails} from '../../../services/backendErrors';
import {EmailForm} from '../../../shared/components/EmailForm';
import {FadeIn} from '../../../shared/components/FadeIn';
import {Halo} from '../../../shared/components/Halo';
import {Heading} from '../../../shared/components/Heading';
import {IconWell} from '../../../shared/components/IconWell';
import {Logo} from '../../../shared/components/Logo';
import {Screen} from '../../../shared/components/Screen';
import {Slot} from '../../../shared/components/Slot';
import {Text} from '../../../shared/components/Text';
import {useServices} from '../../../shared/hooks/useRuntime';
import type {ScreenProps} from '../../../shared/navigation/routes';
import {SPACING} from '../../../shared/theme/metrics';
import {createStylesHook, useTheme} from '../../../shared/theme/theme';

const BENEFITS = [
  {
    icon: 'shield-check',
    tone: 'success',
    title: 'Stops scam websites',
    detail: 'Before they can open',
  },
  {
    icon: 'email-search',
    tone: 'primary',
    title: 'Spots fake emails',
    detail: 'And checks any text you’re unsure of',
  },
  {
    icon: 'eye-off',
    tone: 'warning',
    title: 'Keeps your details private',
    detail: 'Checks happen on your phone',
  },
] as const;

export function WelcomeScreen({navigation}: ScreenProps<'Welcome'>): ReactElement {
  const {backend} = useServices();
  const styles = useStyles();
  const {colors, isShort} = useTheme();
  const haloSize = isShort ? 96 : 176;

  /** Returns the seconds until another code may be requested. */
  async function requestCode(email: string): Promise<number> {
    try {
      return (await backend.call(requestCodeCallable, {email})).resend_after_seconds;
    } catch (error) {
      // A code is already on its way, for example after a slow reply or after going back.
      const details = getErrorDetails(error);
      if (details?.reason === 'resend_cooldown') {
        return details.retry_after_seconds ?? 0;
      }
      throw error;
    }
  }

  async function continueWithEmail(email: string): Promise<void> {
    navigation.navigate('SignInCode', {email, resendAfterSeconds: await requestCode(email)});
  }

  return (
    <Screen>
      <View style={styles.brand}>
        <Halo size={haloSize} color={colors.tones.primary.container}>
          <Logo size={0.6 * haloSize} />
        </Halo>
        <Heading variant="display" maxFontSizeMultiplier={1.3} isCentered style={styles.name}>
          Porchlight
        </Heading>
        <Text tone="neutral" isCentered>
          Scam protection for you and your family
        </Text>
      </View>
      <View style={styles.benefits}>
        {BENEFITS.map(({icon, tone, title, detail}, index) => (
          <FadeIn key={title} index={index} style={styles.benefit}>
            <IconWell icon={icon} tone={tone} />
            <View style={styles.benefitText}>
              <Text variant="strong">{title}</Text>
              <Text variant="secondary">{detail}</Text>
            </View>
          </FadeIn>
        ))}
      </View>
      <EmailForm label="Your email address" isLabelInside onSubmit={continueWithEmail} />
      <Text variant="secondary" isCentered>
        No password to remember.
      </Text>
      <Slot name="welcomeAction" />
    </Screen>
  );
}

const useStyles = createStylesHook(({isShort, isStacked}) => ({
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: isShort ? SPACING.sm : SPACING.xl,
  },
  name: {marginTop: isShort ? SPACING.xs : SPACING.md},
  benefits: {gap: SPACING.md, paddingHorizontal: SPACING.sm, paddingBottom: SPACING.md},
  benefit: {flexDirection: 'row', alignItems: isStacked ? 'flex-start' : 'center', gap: SPACING.md},
  benefitText: {flex: 1},
}));
