import {useState, type ReactElement} from 'react';
import {UNREACHABLE_NUMBER, type ReceivedSms} from '../../aliases/settings';
import {Choice, Section, TextAction} from './controls';
import {requestDevServer} from './devServer';
import {usePolledList} from './usePolledList';

const MAX_SHOWN_COUNT = 3;

const SENDERS = {
  'A genuine shop': 'Garden Shop <orders@shop.example>',
  'A forged club (DMARC none)': 'Garden Club <office@club.example>',
  'A forged bank (DMARC reject)': 'North Bank <alerts@bank.example>',
};

export function AliasSection(): ReactElement {
  const [from, setFrom] = useState(SENDERS['A genuine shop']);
  const [reply, setReply] = useState('');
  const texts = usePolledList<ReceivedSms>('/sms') ?? [];

  async function sendMessage(to: string): Promise<void> {
    setReply('');
    setReply((await requestDevServer<{reply: string}>('/aliases/send', {from, to})).reply);
  }

  return (
    <Section title="Aliases and texts">
      <Choice label="Mail sender" value={from} options={SENDERS} onChange={setFrom} />
      <TextAction
        label="Alias address or number"
        buttonLabel="Write to it"
        onSubmit={sendMessage}
      />
      {reply && (
        <p>
          The answer: <output aria-label="Gateway reply">{reply}</output>
        </p>
      )}
      <p>Texts appear here. Those forwarded to {UNREACHABLE_NUMBER} fail.</p>
      {texts.slice(0, MAX_SHOWN_COUNT).map(({id, to, text}) => (
        <pre key={id}>{`To ${to}: ${text}`}</pre>
      ))}
    </Section>
  );
}
