import type {ReactElement} from 'react';
import {Button} from '../../../shared/components/Button';
import {showBanner} from '../../../shared/components/Banner';
import {ListRow} from '../../../shared/components/ListRow';
import {formatTimeAgo} from '../../../shared/format/time';
import {useAsyncAction} from '../../../shared/hooks/useAsyncAction';
import {useServices} from '../../../shared/hooks/useRuntime';
import {MAX_LIST_AGE_MS} from '../protection';

export function ListStatusRow({
  builtAt,
  nowMs,
}: {
  builtAt: number | null;
  nowMs: number;
}): ReactElement {
  const {tunnel} = useServices();
  const update = useAsyncAction(
    async () => {
      await tunnel.updateBlocklist();
      showBanner({title: 'You have the latest list', tone: 'success'});
    },
    () =>
      showBanner({
        title: 'We couldn’t update the list',
        message: 'Check your internet connection and try again.',
        tone: 'danger',
      }),
  );
  const isCurrent = builtAt !== null && nowMs - builtAt <= MAX_LIST_AGE_MS;
  return (
    <ListRow
      title="List of scam websites"
      subtitle={
        builtAt === null ? 'Not downloaded yet' : `Updated ${formatTimeAgo(builtAt, nowMs)}`
      }
      icon="format-list-checks"
      tone={isCurrent ? 'primary' : 'warning'}
      trailing={
        <Button
          isCompact
          variant="text"
          label="Update"
          onPress={update.run}
          isLoading={update.isPending}
        />
      }
    />
  );
}
