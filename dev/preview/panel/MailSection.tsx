import type {ReactElement} from 'react';
import type {ReceivedMail} from '../../servers/receivedMail';
import {Section} from './controls';
import {usePolledList} from './usePolledList';

const MAX_SHOWN_COUNT = 4;

export function MailSection(): ReactElement {
  const messages = usePolledList<ReceivedMail>('/mail');
  return (
    <Section title="Mail">
      {messages === null && <p role="alert">The development server is not answering.</p>}
      {messages?.length === 0 && <p>Mail that Porchlight sends appears here.</p>}
      {messages?.slice(0, MAX_SHOWN_COUNT).map(({id, to, subject, text}) => (
        <details key={id}>
          <summary>
            <output>{/\b\d{6}\b/.exec(text)?.[0]}</output> {subject} → {to}
          </summary>
          <pre>{text}</pre>
        </details>
      ))}
    </Section>
  );
}
