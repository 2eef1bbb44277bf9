import {formatCode, generateTotpCode} from '@porchlight/core/otp/totp';
import type {AuthAccount} from '@porchlight/core/schemas/authAccount';
import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import {showBanner} from '../../../shared/components/Banner';
import {getCardSurface} from '../../../shared/components/Card';
import {Text} from '../../../shared/components/Text';
import {Touchable} from '../../../shared/components/Touchable';
import {useAsyncAction} from '../../../shared/hooks/useAsyncAction';
import {useServices} from '../../../shared/hooks/useRuntime';
import {SPACING} from '../../../shared/theme/metrics';
import {createStylesHook, useTheme} from '../../../shared/theme/theme';
import {useCodes} from '../hooks/useCodes';
import {formatAccountName, getAccountSubtitle, getAccountTitle} from '../wording';
import {AccountInitial} from './AccountInitial';
import {CountdownRing} from './CountdownRing';

/** Keeps eight digits on one line of a 320 pt screen. */
const MAX_CODE_SCALE = 1.4;

/** Spaces make a screen reader say each digit instead of one large number. */
function separateDigits(code = ''): string {
  return [...code].join(' ');
}

export const CodeCard = memo(function CodeCard({account}: {account: AuthAccount}): ReactElement {
  const styles = useStyles();
  const {isStacked, isNarrow} = useTheme();
  const {clipboard, crypto, getNowMs, haptics} = useServices();
  const {currentCode, nextCode, isExpiring} = useCodes(account);
  const tone = isExpiring ? 'warning' : 'primary';
  const subtitle = getAccountSubtitle(account);
  // In large text the next code has a line of its own, which would otherwise be blank.
  const isNextCodeShown = isExpiring || isStacked;
  const placeholder = '\u2007'.repeat(account.digits);

  const copyCode = useAsyncAction(async () => {
    await clipboard.writeText(await generateTotpCode(crypto, account, getNowMs()));
    haptics.play('success');
    showBanner({title: 'Code copied', tone: 'success'});
  });

  const codeLabel = `Copy code for ${formatAccountName(account)}: ${separateDigits(currentCode)}`;
  const ring = <CountdownRing period={account.period} isExpiring={isExpiring} />;
  return (
    <Touchable
      label={isExpiring ? `${codeLabel}. Changing soon to ${separateDigits(nextCode)}` : codeLabel}
      onPress={copyCode.run}
      style={styles.card}>
      {!isNarrow && <AccountInitial name={account} />}
      <View style={styles.fill}>
        <View style={styles.nameRow}>
          <View style={styles.fill}>
            <Text variant="strong">{getAccountTitle(account)}</Text>
            {subtitle && <Text variant="secondary">{subtitle}</Text>}
          </View>
          {!isStacked && ring}
        </View>
        <View style={styles.codeRow}>
          <Text
            variant="title"
            tone={tone}
            maxFontSizeMultiplier={MAX_CODE_SCALE}
            style={styles.code}>
            {formatCode(currentCode ?? placeholder)}
          </Text>
          {isStacked && ring}
          {/* Its space is always reserved, so that rows never move under a finger. */}
          <Text
            variant="secondaryStrong"
            tone="neutral"
            style={[styles.digits, !isNextCodeShown && styles.hidden]}>
            Next {formatCode((isNextCodeShown && nextCode) || placeholder)}
          </Text>
        </View>
      </View>
    </Touchable>
  );
});

const useStyles = createStylesHook(({colors, isStacked}) => ({
  card: {
    ...getCardSurface(colors),
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
  },
  fill: {flex: 1},
  nameRow: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  codeRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: isStacked ? 'center' : 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    marginTop: SPACING.xs,
  },
  code: {fontWeight: '800', letterSpacing: 2, fontVariant: ['tabular-nums']},
  digits: {fontVariant: ['tabular-nums']},
  hidden: {opacity: 0},
}));
