import {DEV_PORTS} from '../ports';
import {createMailRouter, startMailServer} from '../servers/mailServer';
import type {DevFeature} from './devFeature';

export const mailFeature: DevFeature = {
  settings: {
    SMTP_URL: `smtp://127.0.0.1:${DEV_PORTS.smtp}`,
    MAIL_FROM: 'hello@porchlight.example',
  },
  createRouter: createMailRouter,
  startService: startMailServer,
};
