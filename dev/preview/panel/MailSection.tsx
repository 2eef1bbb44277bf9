import {SECOND_MS} from '@porchlight/core/time';
import {useEffect, useState, type ReactElement} from 'react';
import {Section} from './controls';
import {requestDevServer} from './devServer';

const POLL_INTERVAL_MS = 1.5 * SECOND_MS;
const MAX_SHOWN_COUNT = 4;

interface ReceivedMail {
  id: string;
  to: string | string[];
  subject: string;
  text: string;
}

export function MailSection(): ReactElement {
  const [messages, setMessages] = useState<ReceivedMail[] | null>([]);
  useEffect(() => {
    const timer = setInterval(() => {
      requestDevServer<ReceivedMail[]>('/mail').then(setMessages, () => setMessages(null));
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <Section title="Mail">
      {messages === null && <p role="alert">The development server is not answering.</p>}
      {messages?.length === 0 && <p>Mail that Porchlight sends appears here.</p>}
      {messages?.slice(0, MAX_SHOWN_COUNT).map(({id, to, subject, text}) => (
        <details key={id}>
          <summary>
            <output>{/\b\d{6}\b/.exec(text)?.[0]}</output> {subject} → {String(to)}
          </summary>
          <pre>{text}</pre>
        </details>
      ))}
    </Section>
  );
}
