import {exportMyDataCallable} from '@porchlight/core/api/account';
import {MINUTE_MS} from '@porchlight/core/time';
import {format} from 'date-fns/format';
import type {ReactElement} from 'react';
import {showBanner} from '../../../shared/components/Banner';
import {Button} from '../../../shared/components/Button';
import {describeCodeError} from '../../../shared/format/errors';
import {useAsyncAction} from '../../../shared/hooks/useAsyncAction';
import {useSession} from '../../../shared/hooks/useSession';

/** Hands the server's copy of the account to the share sheet as a JSON file. */
export function ExportButton(): ReactElement {
  const session = useSession();
  const exportData = useAsyncAction(
    async () => {
      const data = await session.call(exportMyDataCallable, {}, {timeoutMs: MINUTE_MS});
      await session.services.files.shareFile({
        name: `porchlight-data-${format(data.exported_at, 'yyyy-MM-dd')}.json`,
        mimeType: 'application/json',
        text: JSON.stringify(data, null, 2),
      });
    },
    error => showBanner({title: describeCodeError(error), tone: 'danger'}),
  );
  return (
    <Button
      variant="tonal"
      icon="download"
      label="Export my data"
      isLoading={exportData.isPending}
      onPress={exportData.run}
    />
  );
}
