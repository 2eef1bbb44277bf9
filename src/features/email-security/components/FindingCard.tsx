import {listReasons, type EmailFinding} from '@porchlight/core/schemas/emailFinding';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {getCardSurface} from '../../../shared/components/Card';
import {Chip, ChipList} from '../../../shared/components/Chip';
import {Text} from '../../../shared/components/Text';
import {Touchable} from '../../../shared/components/Touchable';
import {useAppNavigation} from '../../../shared/navigation/routes';
import {SPACING} from '../../../shared/theme/metrics';
import {createStylesHook} from '../../../shared/theme/theme';
import {getFindingChip, getHeaderTexts, REASON_TEXTS} from '../wording/findingWording';

export function FindingCard({finding}: {finding: EmailFinding}): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const {name, address, subject} = getHeaderTexts(finding);
  const chip = getFindingChip(finding);
  const reasonLabels = listReasons(finding).map(reason => REASON_TEXTS[reason].label);
  return (
    <Touchable
      label={[chip.label, name, address, subject, ...reasonLabels].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('EmailFinding', {findingId: finding.id})}
      style={styles.card}>
      <View>
        <View style={styles.header}>
          <Text variant="strong" numberOfLines={2}>
            {name}
          </Text>
          <Chip {...chip} />
        </View>
        {address && <Text variant="secondary">{address}</Text>}
      </View>
      <Text numberOfLines={3}>{subject}</Text>
      <ChipList>
        {reasonLabels.map(label => (
          <Chip key={label} label={label} />
        ))}
      </ChipList>
    </Touchable>
  );
}

const useStyles = createStylesHook(({colors, isStacked}) => ({
  card: {...getCardSurface(colors), padding: SPACING.lg, gap: SPACING.sm},
  header: {
    flexDirection: isStacked ? 'column-reverse' : 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
}));
