import {parseUrl} from '@porchlight/core/links/url';
import {useState, type ReactElement} from 'react';
import {getBlockEvents} from '../../../src/features/safe-mode/blockEvents';
import {APP_LINK_PREFIX} from '../../../src/native/links';
import {
  ALLOWLISTED_EXAMPLE_DOMAIN,
  CLOUD_ONLY_EXAMPLE_DOMAIN,
  LISTED_EXAMPLE_DOMAINS,
  SAFE_EXAMPLE_DOMAIN,
} from '../../sample-data/exampleDomains';
import type {PanelProps} from '../panelProps';
import {Action, Section, TextAction} from './controls';

/** On no list: the on-device signals alone block it. */
const UNLISTED_EXAMPLE_DOMAIN = 'chase-secure-login.test';

const EXAMPLE_DOMAINS = [
  ...LISTED_EXAMPLE_DOMAINS.map(({domain}) => domain),
  CLOUD_ONLY_EXAMPLE_DOMAIN.domain,
  UNLISTED_EXAMPLE_DOMAIN,
  ALLOWLISTED_EXAMPLE_DOMAIN,
  SAFE_EXAMPLE_DOMAIN,
];

export function BrowserSection({standIns, runtime}: PanelProps): ReactElement {
  const [result, setResult] = useState(
    'Addresses go through the real filter. No website is contacted. The first cloud check can time out while its function starts.',
  );

  /** The filter reports a site once a minute, so a quick second visit reopens the earlier event. */
  function reopenBlockPage(host: string): void {
    const session = runtime.currentSession.getState();
    const event =
      session &&
      getBlockEvents(session)
        .getState()
        .find(({domain, action}) => domain === host && action === 'blocked');
    if (event && standIns.appState.getState().isForeground) {
      standIns.links.openAppLink(`${APP_LINK_PREFIX}block/${event.id}`);
    }
  }

  async function visitAddress(address: string): Promise<void> {
    const host = parseUrl(address)?.host;
    if (!host) {
      throw new Error(`"${address}" is not a web address`);
    }
    setResult(`Opening ${host}…`);
    const hasLoaded = await standIns.tunnel.resolveHost(host);
    setResult(`${host} ${hasLoaded ? 'loaded' : 'did not load'}`);
    if (!hasLoaded) {
      reopenBlockPage(host);
    }
  }

  return (
    <Section title="Browser">
      <TextAction label="Web address" buttonLabel="Go" onSubmit={visitAddress} />
      <output aria-label="Page">{result}</output>
      <div className="row">
        {EXAMPLE_DOMAINS.map(domain => (
          <Action key={domain} label={domain} onClick={() => visitAddress(domain)} />
        ))}
      </div>
    </Section>
  );
}
