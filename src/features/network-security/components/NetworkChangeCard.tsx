import type {NetworkCheck} from '@porchlight/core/schemas/networkCheck';
import type {ReactElement} from 'react';
import {Button} from '../../../shared/components/Button';
import {Card} from '../../../shared/components/Card';
import {Heading} from '../../../shared/components/Heading';
import {Text} from '../../../shared/components/Text';
import {useAsyncAction} from '../../../shared/hooks/useAsyncAction';
import {useSession} from '../../../shared/hooks/useSession';
import {getNetworkMonitor} from '../networkMonitor';

/** Lets the user clear the warning about a network that differs from its baseline. */
export function NetworkChangeCard({check}: {check: NetworkCheck}): ReactElement {
  const monitor = getNetworkMonitor(useSession());
  const acceptChange = useAsyncAction(monitor.acceptChange);
  const markMultiSite = useAsyncAction(() => monitor.setMultiSite(true));
  const isWeaker = check.findings.includes('security_downgrade');
  return (
    <Card>
      <Heading variant="button">Do you know why it changed?</Heading>
      <Text variant="secondary">
        {isWeaker
          ? 'If not, leave this Wi-Fi and use mobile data.'
          : 'A shop’s branches often share one Wi-Fi name. If you are not sure, use mobile data.'}
      </Text>
      {!isWeaker && (
        <Button
          isCompact
          variant="outlined"
          label="I’m at another branch"
          onPress={markMultiSite.run}
        />
      )}
      <Button
        isCompact
        variant="outlined"
        label={isWeaker ? 'I changed it myself' : 'The router is new'}
        onPress={acceptChange.run}
      />
    </Card>
  );
}
