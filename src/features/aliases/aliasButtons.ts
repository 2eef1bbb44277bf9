import type {Alias} from '@porchlight/core/schemas/alias';
import type {ButtonProps} from '../../shared/components/Button';
import type {AliasControls} from './hooks/useAliasControls';

/** Returns the three actions of `alias` as secondary buttons, named for a screen reader. */
export function getAliasButtons(
  alias: Alias,
  controls: AliasControls,
): Record<'copy' | 'toggle' | 'remove', ButtonProps> {
  const isActive = alias.state === 'active';
  const createButton = (
    label: string,
    icon: ButtonProps['icon'],
    onPress: () => void,
  ): ButtonProps => ({
    label,
    icon,
    onPress,
    accessibilityLabel: `${label} ${alias.label ?? alias.value}`,
    variant: 'outlined',
    tone: 'neutral',
  });
  return {
    copy: createButton('Copy', 'content-copy', () => controls.copy(alias)),
    toggle: createButton(isActive ? 'Pause' : 'Resume', isActive ? 'pause' : 'play', () =>
      controls.togglePause(alias),
    ),
    remove: createButton('Delete', 'trash-can-outline', () => controls.confirmDeletion(alias)),
  };
}
