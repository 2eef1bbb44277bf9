import type {ReactElement} from 'react';
import {Button} from '../../../shared/components/Button';
import {useAsyncAction} from '../../../shared/hooks/useAsyncAction';
import {useServices} from '../../../shared/hooks/useRuntime';

/** Opens the share sheet with a question about `text`, whose links are made untappable. */
export function AskSomeoneButton({text}: {text: string}): ReactElement {
  const {files} = useServices();
  const ask = useAsyncAction(async () => {
    const {defangLinks} = await import('@porchlight/core/links/defangLinks');
    await files.shareText(`I was sent this. Do you think it is a scam?\n\n${defangLinks(text)}`);
  });
  return <Button icon="account-heart" label="Ask someone I trust" onPress={ask.run} />;
}
