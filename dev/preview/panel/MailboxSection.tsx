import type {Mailbox} from '@porchlight/core/schemas/mailbox';
import {useState, type ReactElement} from 'react';
import {useStore} from 'zustand';
import {getMailboxesQuery} from '../../../src/features/email-security/queries';
import {getScanner} from '../../../src/features/email-security/scanning/scanner';
import {getLoadedItems} from '../../../src/services/cachedQuery';
import type {Session} from '../../../src/services/session';
import {
  getAccountPath,
  type AccountSnapshot,
  type MailCommand,
  type MailFault,
} from '../../mail-providers/commands';
import type {SampleMessageName} from '../../mail-providers/sampleMessages';
import type {PanelProps} from '../panelProps';
import {Action, Choice, Section} from './controls';
import {requestDevServer} from './devServer';

const SAMPLE_OPTIONS: Record<string, SampleMessageName> = {
  'Dangerous attachment': 'dangerous_attachment',
  'Fake invoice': 'fake_invoice',
  Phishing: 'phishing',
  'Gift card request': 'gift_cards',
  'Harmless note': 'family_note',
};

const FAULT_OPTIONS: Record<string, MailFault | null> = {
  None: null,
  'Rate limit, 3 requests': {type: 'rate_limit', requestCount: 3},
  'Server errors': {type: 'server_error'},
  'Invalid responses': {type: 'invalid_body'},
  'Dropped connections': {type: 'connection_reset'},
};

function MailboxControls({mailbox}: {mailbox: Mailbox}): ReactElement {
  const [sampleName, setSampleName] = useState<SampleMessageName>('dangerous_attachment');
  const [fault, setFault] = useState<MailFault | null>(null);
  const [messages, setMessages] = useState<AccountSnapshot['messages']>([]);
  const sendCommand = (command: MailCommand): Promise<AccountSnapshot> =>
    requestDevServer(getAccountPath(mailbox), command);

  return (
    <div role="group" aria-label={mailbox.address}>
      <p>
        {mailbox.address} ({mailbox.provider})
      </p>
      <Choice
        label="Sample mail"
        value={sampleName}
        options={SAMPLE_OPTIONS}
        onChange={setSampleName}
      />
      <Choice
        label="Provider fault"
        value={fault}
        options={FAULT_OPTIONS}
        onChange={value =>
          void sendCommand({type: 'set_fault', fault: value}).then(() => setFault(value))
        }
      />
      <div className="row">
        <Action
          label="Deliver sample mail"
          onClick={() => sendCommand({type: 'deliver_sample', name: sampleName})}
        />
        <Action label="Expire the token" onClick={() => sendCommand({type: 'expire_grant'})} />
        <Action
          label="Expire the sync cursor"
          onClick={() => sendCommand({type: 'expire_cursor'})}
        />
        <Action
          label="Show labels and junk"
          onClick={async () => setMessages((await sendCommand({type: 'inspect'})).messages)}
        />
      </div>
      {messages.map(({subject, location, labels}, index) => (
        <p key={index}>
          {subject} <output>{[location, ...labels].join(', ')}</output>
        </p>
      ))}
    </div>
  );
}

function MailboxList({session}: {session: Session}): ReactElement {
  const mailboxes = getLoadedItems(useStore(getMailboxesQuery(session)));
  if (mailboxes.length === 0) {
    return (
      <p>Connect a mailbox in Email Security. Both providers run locally and accept any address.</p>
    );
  }
  return (
    <>
      {mailboxes.map(mailbox => (
        <MailboxControls key={mailbox.id} mailbox={mailbox} />
      ))}
      <Action label="Scan mail now" onClick={() => getScanner(session).scanAll()} />
    </>
  );
}

export function MailboxSection({runtime}: PanelProps): ReactElement | null {
  const session = useStore(runtime.currentSession);
  return (
    session && (
      <Section title="Mailboxes">
        <MailboxList session={session} />
      </Section>
    )
  );
}
