import type {MailProvider} from '@porchlight/core/schemas/mailbox';
import escapeHtml from 'escape-html';

const PROVIDER_NAMES = {gmail: 'Gmail', outlook: 'Outlook'};

const STYLE = `
  body {font: 17px/1.4 system-ui, sans-serif; margin: 24px; color: #202124; background: #fff}
  label {display: block; margin: 16px 0}
  input[type=email] {display: block; box-sizing: border-box; width: 100%; padding: 12px; font: inherit}
  button {width: 100%; min-height: 52px; margin-top: 12px; font: inherit; font-weight: 700}`;

/** The form posts to its own URL, which holds the authorization request. */
export function renderConsentPage(provider: MailProvider, address: string): string {
  return `<!doctype html><html lang="en"><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Test ${PROVIDER_NAMES[provider]}</title><style>${STYLE}</style>
<main><h1>Test ${PROVIDER_NAMES[provider]}</h1>
<p>This page stands in for the provider's consent page. Any address works.</p>
<form method="post">
  <label>Email address <input type="email" name="address" required value="${escapeHtml(address)}"></label>
  <label><input type="checkbox" name="mailScope" checked> Let Porchlight read and organise mail</label>
  <label><input type="checkbox" name="sampleInbox" checked> Fill an empty inbox with sample mail</label>
  <button name="decision" value="allow">Allow</button>
  <button name="decision" value="deny">Deny</button>
</form></main></html>`;
}

/** The preview's redirect target: a frame cannot navigate to an app scheme, so it posts its URL. */
export const REDIRECT_PAGE = `<!doctype html><html lang="en"><title>Returning to Porchlight</title>
<script>parent.postMessage({mailRedirectUrl: location.href}, '*')</script></html>`;
