import {randomUUID} from 'node:crypto';
import {parseMobileNumber} from '@porchlight/core/aliases/phoneNumbers';
import {Router} from 'express';
import {z} from 'zod';
import {REPORT_STATUS} from '../../functions/src/aliases/sms/kannel';
import {requestWebhook, sendToGateway, sendToWebhook} from './senders';
import {UNREACHABLE_NUMBER, type ReceivedSms} from './settings';

const MAX_STORED_MESSAGES = 500;
const SAMPLE_SENDER_NUMBER = '+13125550147';

const sendsmsSchema = z.object({
  from: z.string(),
  to: z.string(),
  text: z.string(),
  'dlr-url': z.string().optional(),
});
const sampleMessageSchema = z.object({from: z.string(), to: z.string().trim()});

async function sendSampleMessage({from, to}: z.infer<typeof sampleMessageSchema>): Promise<string> {
  const text = 'Good news: your order is on its way 📦';
  if (to.includes('@')) {
    return sendToGateway({from, to, subject: 'Your order has shipped', text});
  }
  const number = parseMobileNumber(to, 'US')?.number ?? to;
  return `HTTP ${await sendToWebhook({from: SAMPLE_SENDER_NUMBER, to: number, text})}`;
}

/** Kannel's sendsms interface with an inbox in memory, and the panel's way to write to an alias. */
export function createAliasRouter(): Router {
  const inbox: ReceivedSms[] = [];
  return Router()
    .get('/cgi-bin/sendsms', (request, response) => {
      const {'dlr-url': reportUrl, ...sms} = sendsmsSchema.parse(request.query);
      const isDelivered = !reportUrl || sms.to !== UNREACHABLE_NUMBER;
      if (isDelivered) {
        inbox.unshift({id: randomUUID(), ...sms});
        inbox.splice(MAX_STORED_MESSAGES);
      }
      response.status(202).send('0: Accepted for delivery');
      if (reportUrl) {
        const status = isDelivered ? REPORT_STATUS.delivered : REPORT_STATUS.failed;
        requestWebhook(reportUrl.replace('%d', String(status))).catch((error: unknown) =>
          console.error(`SMS delivery report: ${String(error)}`),
        );
      }
    })
    .get('/sms', ({query: {to}}, response) => {
      response.json(inbox.filter(sms => to === undefined || sms.to === to));
    })
    .post('/aliases/send', async (request, response) => {
      response.json({reply: await sendSampleMessage(sampleMessageSchema.parse(request.body))});
    });
}
