import {createAliasCallable, updateAliasCallable} from '@porchlight/core/api/aliases';
import type {Alias} from '@porchlight/core/schemas/alias';
import {queueCall} from '../../services/backendActions';
import type {Session} from '../../services/session';
import type {useAppNavigation} from '../../shared/navigation/routes';
import {getAliasesQuery} from './queries';

export interface AliasRequest extends Pick<Alias, 'type' | 'label'> {
  alias_id: string;
}

/** Creating needs the server, which chooses the address. A repeat of `request` creates nothing more. */
export async function createAndOpenAlias(
  session: Session,
  navigation: Pick<ReturnType<typeof useAppNavigation>, 'popTo' | 'navigate'>,
  request: AliasRequest,
): Promise<void> {
  const {alias} = await session.call(createAliasCallable, request);
  await getAliasesQuery(session).refresh();
  session.services.haptics.play('success');
  navigation.popTo('Aliases', {type: alias.type});
  navigation.navigate('Alias', {aliasId: alias.id, isNew: true});
}

export function queueAliasChange(
  session: Session,
  {id}: Alias,
  fields: Partial<Pick<Alias, 'state' | 'label'>>,
): Promise<void> {
  return queueCall(
    session,
    updateAliasCallable,
    {alias_id: id, ...fields},
    {collection: 'aliases', id, fields},
  );
}
