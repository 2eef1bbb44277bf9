import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Icon} from '../../../shared/components/Icon';
import {Notice} from '../../../shared/components/Notice';
import {Text} from '../../../shared/components/Text';
import {Touchable} from '../../../shared/components/Touchable';
import {useAppNavigation} from '../../../shared/navigation/routes';
import {RADIUS, SPACING} from '../../../shared/theme/metrics';
import {useTheme} from '../../../shared/theme/theme';

export const LOSS_WARNING =
  'You lose these codes if you remove the app, turn off your screen lock or lose this phone.';

export function BackupNotice({isBackupCurrent}: {isBackupCurrent: boolean}): ReactElement {
  const navigation = useAppNavigation();
  const {colors, isStacked} = useTheme();
  if (isBackupCurrent) {
    return <Notice tone="neutral" message={`${LOSS_WARNING} Keep your backup safe.`} />;
  }
  return (
    <Touchable
      label={`${LOSS_WARNING} Save a backup`}
      onPress={() => navigation.navigate('CodesBackup')}
      style={[styles.notice, {backgroundColor: colors.tones.warning.container}]}>
      {!isStacked && <Icon name="information-outline" tone="warning" />}
      <Text variant="secondary" color={colors.text}>
        {LOSS_WARNING}{' '}
        <Text variant="secondaryStrong" tone="warning" style={styles.link}>
          Save&nbsp;a&nbsp;backup
        </Text>
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notice: {flexDirection: 'row', gap: SPACING.md, padding: SPACING.lg, borderRadius: RADIUS.card},
  link: {textDecorationLine: 'underline'},
});
