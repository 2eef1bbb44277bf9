import type {ReactElement} from 'react';
import {Icon} from '../../../shared/components/Icon';
import {Text} from '../../../shared/components/Text';
import {Touchable} from '../../../shared/components/Touchable';
import {openRoute} from '../../../shared/navigation/openRoute';
import {MIN_TARGET_SIZE, RADIUS, SPACING} from '../../../shared/theme/metrics';
import {createStylesHook} from '../../../shared/theme/theme';

export function GetHelpButton(): ReactElement {
  return (
    <Touchable
      label="Get help"
      onPress={() => openRoute({name: 'GetHelp'})}
      style={useStyles().pill}>
      <Icon name="lifebuoy" tone="primary" size={20} />
      <Text variant="secondaryStrong" tone="primary">
        Get help
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  pill: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs + 2,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.full,
    backgroundColor: colors.tones.primary.container,
  },
}));
