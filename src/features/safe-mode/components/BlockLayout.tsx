import type {PropsWithChildren, ReactElement} from 'react';
import {ScrollView, StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Halo} from '../../../shared/components/Halo';
import {Heading} from '../../../shared/components/Heading';
import {HeroSurface} from '../../../shared/components/Hero';
import {Icon, type IconName} from '../../../shared/components/Icon';
import {Text} from '../../../shared/components/Text';
import {RADIUS, SPACING} from '../../../shared/theme/metrics';
import {HERO_COLORS, type HeroKind} from '../../../shared/theme/palette';
import {useTheme} from '../../../shared/theme/theme';

interface BlockLayoutProps {
  hero: HeroKind;
  icon: IconName;
  categoryName: string;
  title: string;
  message: string;
  domain: string;
}

/** A full-screen verdict on one website, with its actions as children. */
export function BlockLayout({
  hero,
  icon,
  categoryName,
  title,
  message,
  domain,
  children,
}: PropsWithChildren<BlockLayoutProps>): ReactElement {
  const insets = useSafeAreaInsets();
  const haloSize = useTheme().isShort ? 72 : 140;
  const {text, buttonText, highlight, shade} = HERO_COLORS[hero];
  return (
    <HeroSurface
      kind={hero}
      style={[styles.surface, {paddingTop: insets.top, paddingBottom: insets.bottom}]}>
      <StatusBar barStyle={hero === 'attention' ? 'dark-content' : 'light-content'} />
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.verdict}>
          <Halo size={haloSize} color={highlight}>
            <Icon name={icon} size={0.46 * haloSize} color={text} />
          </Halo>
          <View style={[styles.category, {backgroundColor: text}]}>
            <Text variant="strong" color={buttonText} isCentered>
              {categoryName}
            </Text>
          </View>
          <Heading variant="title" color={text} isCentered>
            {title}
          </Heading>
          <Text color={text} isCentered>
            {message}
          </Text>
          <View
            style={[styles.domain, {backgroundColor: hero === 'attention' ? highlight : shade}]}>
            <Text variant="strong" color={text} isCentered>
              {domain}
            </Text>
          </View>
        </View>
        {children}
      </ScrollView>
    </HeroSurface>
  );
}

const styles = StyleSheet.create({
  surface: {flex: 1, borderRadius: 0, padding: 0},
  content: {flexGrow: 1, padding: SPACING.lg, gap: SPACING.md},
  verdict: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.sm,
  },
  category: {
    maxWidth: '100%',
    borderRadius: RADIUS.hero,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  domain: {
    maxWidth: '100%',
    borderRadius: RADIUS.input,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
});
