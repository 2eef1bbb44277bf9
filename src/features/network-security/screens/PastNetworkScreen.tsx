import {MINUTE_MS} from '@porchlight/core/time';
import type {ReactElement} from 'react';
import {Hero} from '../../../shared/components/Hero';
import {Screen} from '../../../shared/components/Screen';
import {formatTimeAgo} from '../../../shared/format/time';
import {useNow} from '../../../shared/hooks/useNow';
import type {ScreenProps} from '../../../shared/navigation/routes';
import {CheckList} from '../components/CheckList';
import {getNetworkName} from '../wording';

/** The item of an alert whose visit has ended. */
export function PastNetworkScreen({route}: ScreenProps<'PastNetwork'>): ReactElement {
  const {check} = route.params;
  const nowMs = useNow(MINUTE_MS);
  return (
    <Screen title="Earlier Wi-Fi">
      <Hero
        kind="inactive"
        icon="history"
        title={getNetworkName(check)}
        message={`You have left this Wi-Fi. We last checked it ${formatTimeAgo(check.at, nowMs)}.`}
      />
      <CheckList check={check} />
    </Screen>
  );
}
