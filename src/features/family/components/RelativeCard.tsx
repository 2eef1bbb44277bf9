import {
  sharedProtectionSchema,
  type FamilyLink,
  type FamilySummary,
} from '@porchlight/core/schemas/familyLink';
import {MINUTE_MS} from '@porchlight/core/time';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {getCardSurface} from '../../../shared/components/Card';
import {Icon} from '../../../shared/components/Icon';
import {IconWell} from '../../../shared/components/IconWell';
import {Text} from '../../../shared/components/Text';
import {Touchable} from '../../../shared/components/Touchable';
import {useNow} from '../../../shared/hooks/useNow';
import {useAppNavigation} from '../../../shared/navigation/routes';
import {SPACING} from '../../../shared/theme/metrics';
import {createStylesHook, useTheme} from '../../../shared/theme/theme';
import {useRelativeContact} from '../familyLinks';
import {
  describeLastContact,
  getStatusAppearance,
  isSummaryStale,
  PROTECTION_NAMES,
} from '../wording';

interface RelativeCardProps {
  link: FamilyLink;
  summary: FamilySummary;
}

export function RelativeCard({link, summary}: RelativeCardProps): ReactElement {
  const styles = useStyles();
  const {isStacked} = useTheme();
  const navigation = useAppNavigation();
  const nowMs = useNow(MINUTE_MS);
  const name = useRelativeContact(link.id)?.name ?? link.other_email ?? '';
  const {label, tone} = getStatusAppearance(summary, nowMs);
  const lastContact = describeLastContact(summary, nowMs);
  const activeProtections = sharedProtectionSchema.options
    .filter(protection => summary.protections[protection] && !isSummaryStale(summary, nowMs))
    .map(protection => PROTECTION_NAMES[protection]);
  const protectionText =
    activeProtections.length > 0 ? `On: ${activeProtections.join(', ')}` : null;

  return (
    <Touchable
      label={[`You help ${name}`, label, lastContact, protectionText].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('FamilyLink', {linkId: link.id})}
      style={styles.card}>
      <View style={styles.header}>
        {!isStacked && <IconWell initialOf={name} tone={tone} />}
        <View style={styles.text}>
          <Text variant="strong">{name}</Text>
          <Text variant="secondaryStrong" tone={tone}>{`● ${label}`}</Text>
          <Text variant="secondary">{lastContact}</Text>
        </View>
        <Icon name="chevron-right" />
      </View>
      {protectionText && <Text variant="secondary">{protectionText}</Text>}
    </Touchable>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  card: {...getCardSurface(colors), padding: SPACING.lg, gap: SPACING.sm},
  header: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  text: {flex: 1},
}));
