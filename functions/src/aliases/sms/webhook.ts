import {idSchema} from '@porchlight/core/schemas/fields';
import type {Response} from 'express';
import type {Request} from 'firebase-functions/https';
import {z} from 'zod';
import type {Dependencies} from '../../shared/dependencies';
import {RequestError} from '../../shared/errors';
import type {Guard} from '../../shared/httpEndpoints';
import {areSecretsEqual} from '../../shared/keyedHash';
import {parseRequest} from '../../shared/requests';
import {forwardSms, recordDeliveryReport} from './forwardSms';
import {REPORT_STATUS, SMS_CODING, WEBHOOK_USER} from './kannel';
import {smsSettings} from './settings';

const messageSchema = z.object({
  id: idSchema,
  coding: z.string(),
  from: z.string(),
  to: z.string(),
});
const reportSchema = z.object({
  id: idSchema,
  route: idSchema,
  status: z.coerce.number().pipe(z.enum(REPORT_STATUS)),
});

/** Kannel cannot send a bearer token, but it turns the credentials in a URL into this header. */
export const requireKannelSecret: Guard = (_dependencies, request) => {
  const credentials = `${WEBHOOK_USER}:${smsSettings.get().SMS_WEBHOOK_SECRET}`;
  if (!areSecretsEqual(request.get('authorization') ?? '', `Basic ${btoa(credentials)}`)) {
    throw new RequestError('unauthenticated', 'The webhook secret is missing or wrong', {
      reason: 'invalid_secret',
    });
  }
};

/**
 * A POST is an inbound text and a GET is a delivery report. The numbers and the text arrive in the
 * header and the body, because the platform logs every URL.
 */
export async function handleKannelRequest(
  dependencies: Dependencies,
  request: Request,
  response: Response,
): Promise<void> {
  if (request.method === 'POST') {
    const {coding, ...sms} = parseRequest(messageSchema, {
      ...request.query,
      from: request.get('x-kannel-from') ?? '',
      to: request.get('x-kannel-to'),
    });
    // A binary message is meant for the SIM or the phone's software, and holds no text.
    if (coding !== SMS_CODING.binary) {
      const decoder = new TextDecoder(coding === SMS_CODING.ucs2 ? 'utf-16be' : 'utf-8');
      await forwardSms(dependencies, {...sms, text: decoder.decode(request.rawBody)});
    }
  } else {
    const {id, route, status} = parseRequest(reportSchema, request.query);
    const isDelivered = status === REPORT_STATUS.delivered;
    await recordDeliveryReport(dependencies, {routeId: route, id, isDelivered});
  }
  // Kannel texts a body back to the sender unless `max-messages` is 0.
  response.type('text/plain').end();
}
