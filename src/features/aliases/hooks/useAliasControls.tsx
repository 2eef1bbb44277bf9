import {
  countsTowardLimit,
  type Alias,
  type AliasState,
  type AliasType,
} from '@porchlight/core/schemas/alias';
import {useState, type ReactElement} from 'react';
import {getLoadedItems} from '../../../services/cachedQuery';
import {showBanner} from '../../../shared/components/Banner';
import {Dialog} from '../../../shared/components/Dialog';
import {useAsyncAction} from '../../../shared/hooks/useAsyncAction';
import {useSession} from '../../../shared/hooks/useSession';
import {queueAliasChange} from '../actions';
import {DeleteAliasDialog} from '../components/DeleteAliasDialog';
import {getAliasesQuery, isAtLimit} from '../queries';
import {formatContact, TYPE_WORDING} from '../wording';

const OFFLINE_TITLES: Record<AliasState, string> = {
  active: 'The alias resumes when you are back online',
  paused: 'The alias pauses when you are back online',
  deleted: 'The alias will be deleted when you are back online',
};

export interface AliasControls {
  copy(alias: Alias): void;
  togglePause(alias: Alias): void;
  confirmDeletion(alias: Alias): void;
  showLimit(type: AliasType): void;
  /** Rendered once by the screen, because a list recycles its cards. */
  dialogs: ReactElement;
}

export function useAliasControls(onDeleted?: () => void): AliasControls {
  const session = useSession();
  const {clipboard, connectivity, haptics} = session.services;
  // Each dialog keeps its subject while it fades out.
  const [openDialog, setOpenDialog] = useState<'delete' | 'limit' | null>(null);
  const [aliasToDelete, setAliasToDelete] = useState<Alias | null>(null);
  const [limitType, setLimitType] = useState<AliasType>('email');
  const closeDialog = (): void => setOpenDialog(null);

  const copy = useAsyncAction(async (alias: Alias) => {
    await clipboard.writeText(alias.value);
    haptics.play('success');
    showBanner({title: 'Copied', message: formatContact(alias.type, alias.value), tone: 'success'});
  });

  const changeState = useAsyncAction(async (alias: Alias, state: AliasState) => {
    closeDialog();
    await queueAliasChange(session, alias, {state});
    haptics.play('selection');
    if (!connectivity.getState().isOnline) {
      showBanner({title: OFFLINE_TITLES[state], icon: 'cloud-off-outline'});
    } else if (state === 'deleted') {
      showBanner({title: 'Alias deleted', tone: 'success'});
    }
    if (state === 'deleted') {
      onDeleted?.();
    }
  });

  function showLimit(type: AliasType): void {
    setLimitType(type);
    setOpenDialog('limit');
  }

  return {
    copy: copy.run,
    showLimit,
    togglePause(alias) {
      const aliases = getLoadedItems(getAliasesQuery(session).getState());
      if (!countsTowardLimit(alias) && isAtLimit(aliases, alias.type)) {
        showLimit(alias.type);
      } else {
        changeState.run(alias, alias.state === 'active' ? 'paused' : 'active');
      }
    },
    confirmDeletion(alias) {
      setAliasToDelete(alias);
      setOpenDialog('delete');
    },
    dialogs: (
      <>
        {aliasToDelete && (
          <DeleteAliasDialog
            alias={aliasToDelete}
            isVisible={openDialog === 'delete'}
            onChoose={state => changeState.run(aliasToDelete, state)}
            onDismiss={closeDialog}
          />
        )}
        <Dialog
          isVisible={openDialog === 'limit'}
          icon={TYPE_WORDING[limitType].icon}
          tone="warning"
          title={TYPE_WORDING[limitType].limitTitle}
          message={TYPE_WORDING[limitType].limitMessage}
          actions={[{label: 'OK', onPress: closeDialog}]}
          dismissLabel={null}
          onDismiss={closeDialog}
        />
      </>
    ),
  };
}
