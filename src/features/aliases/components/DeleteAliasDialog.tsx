import type {Alias} from '@porchlight/core/schemas/alias';
import type {ReactElement} from 'react';
import type {ButtonProps} from '../../../shared/components/Button';
import {Dialog} from '../../../shared/components/Dialog';
import {Notice} from '../../../shared/components/Notice';
import {Text} from '../../../shared/components/Text';
import {formatContact, TYPE_WORDING} from '../wording';

interface DeleteAliasDialogProps {
  alias: Alias;
  isVisible: boolean;
  onChoose: (state: 'paused' | 'deleted') => void;
  onDismiss: () => void;
}

export function DeleteAliasDialog({
  alias,
  isVisible,
  onChoose,
  onDismiss,
}: DeleteAliasDialogProps): ReactElement {
  const pauseAction: ButtonProps = {
    label: 'Pause instead',
    icon: 'pause',
    onPress: () => onChoose('paused'),
  };
  const deleteAction: ButtonProps = {
    label: 'Delete for good',
    icon: 'trash-can-outline',
    variant: 'tonal',
    tone: 'danger',
    onPress: () => onChoose('deleted'),
  };
  const isActive = alias.state === 'active';
  return (
    <Dialog
      isVisible={isVisible}
      icon="trash-can-outline"
      tone="danger"
      title={alias.label ? `Delete “${alias.label}”?` : 'Delete this alias?'}
      actions={isActive ? [pauseAction, deleteAction] : [deleteAction]}
      dismissLabel={isActive ? 'Cancel' : 'Keep it paused'}
      onDismiss={onDismiss}>
      <Text variant="strong">{formatContact(alias.type, alias.value)}</Text>
      <Text>You can never get it back. Pausing also stops its messages.</Text>
      <Notice tone="warning" message={TYPE_WORDING[alias.type].deleteWarning} />
    </Dialog>
  );
}
