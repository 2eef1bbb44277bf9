import {
  createAliasCallable,
  requestForwardingCodeCallable,
  updateAliasCallable,
  verifyForwardingNumberCallable,
} from '@porchlight/core/api/aliases';
import {
  ENVELOPE_HEADER,
  envelopeHeaderSchema,
  MAX_MESSAGE_BYTES,
} from '@porchlight/core/api/mailGateway';
import {createCallable} from '../shared/callables';
import {createGatewayGuard, createHttpEndpoint} from '../shared/httpEndpoints';
import {parseRequest} from '../shared/requests';
import {addAlias} from './createAlias';
import {aliasMailSettings, createDnsResolver} from './mail/settings';
import {sendForwardingCode, verifyNumber} from './sms/forwardingNumber';
import {smsSettings} from './sms/settings';
import {handleKannelRequest, requireKannelSecret} from './sms/webhook';
import {changeAlias} from './updateAlias';

export const createAlias = createCallable(createAliasCallable, addAlias);

export const updateAlias = createCallable(updateAliasCallable, changeAlias);

export const requestForwardingCode = createCallable(
  requestForwardingCodeCallable,
  sendForwardingCode,
  {settings: [smsSettings]},
);

export const verifyForwardingNumber = createCallable(verifyForwardingNumberCallable, verifyNumber, {
  settings: [smsSettings],
});

export const receiveAliasSms = createHttpEndpoint(requireKannelSecret, handleKannelRequest, {
  settings: [smsSettings],
});

export const receiveAliasMail = createHttpEndpoint(
  createGatewayGuard(() => aliasMailSettings.get().MAIL_GATEWAY_SECRET),
  async (dependencies, request, response) => {
    const envelope = parseRequest(envelopeHeaderSchema, request.get(ENVELOPE_HEADER));
    const {receiveMail} = await import('./mail/receiveMail');
    const mailDependencies = {...dependencies, resolveDns: createDnsResolver()};
    response.json(await receiveMail(mailDependencies, envelope, request.rawBody));
  },
  // Each request holds several copies of its message.
  {
    settings: [aliasMailSettings],
    maxRequestBytes: MAX_MESSAGE_BYTES,
    memory: '2GiB',
    concurrency: 8,
  },
);
