import {getAppThreatListCallable} from '@porchlight/core/api/appSecurity';
import {createCallable} from '../shared/callables';
import {readThreatList} from './threatList';

export const getAppThreatList = createCallable(
  getAppThreatListCallable,
  async (dependencies, _caller, request) => {
    const list = await readThreatList(dependencies);
    return {list: list.version === request.known_version ? null : list};
  },
);
