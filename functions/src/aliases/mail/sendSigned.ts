import {aliasDomainSettings} from '../../shared/aliasDomain';
import type {Dependencies} from '../../shared/dependencies';
import {joinMessage} from './rawMessage';
import {aliasMailSettings} from './settings';

interface OutgoingMessage {
  envelope: {from: string; to: string};
  headerLines: string[];
  bodyBytes: Buffer;
}

/** Signs every header field and the body with the alias domain's DKIM key, and sends by SMTP. */
export async function sendSigned(
  {mailer}: Dependencies,
  {envelope, headerLines, bodyBytes}: OutgoingMessage,
): Promise<void> {
  const {DKIM_SELECTOR, DKIM_PRIVATE_KEY} = aliasMailSettings.get();
  await mailer.send({
    envelope: {...envelope, use8BitMime: true},
    raw: joinMessage(headerLines, bodyBytes),
    dkim: {
      domainName: aliasDomainSettings.get().ALIAS_DOMAIN,
      keySelector: DKIM_SELECTOR,
      privateKey: DKIM_PRIVATE_KEY,
      headerFieldNames: headerLines.map(line => line.slice(0, line.indexOf(':'))).join(':'),
    },
  });
}
