import {markAlertsReadCallable} from '@porchlight/core/api/alerts';
import {createCallable} from '../shared/callables';
import {markSelectedAlertsRead} from './markRead';

export const markAlertsRead = createCallable(markAlertsReadCallable, markSelectedAlertsRead, {
  maxRequestBytes: 96 * 1024,
});
