import {DEV_PORTS, DEV_PROJECT_ID} from '../ports';

export const FUNCTIONS_URL = `http://127.0.0.1:${DEV_PORTS.functions}/${DEV_PROJECT_ID}/us-central1`;

export const ALIAS_SETTINGS = {
  MAIL_GATEWAY_SECRET: 'development-mail-gateway-secret-not-for-production',
  POSTMASTER_ADDRESS: 'operator@mail.example',
  DKIM_SELECTOR: 'dev',
  DNS_SERVER: `127.0.0.1:${DEV_PORTS.dns}`,
  KANNEL_URL: `http://127.0.0.1:${DEV_PORTS.devServer}/cgi-bin/sendsms?username=dev&password=dev`,
  SMS_WEBHOOK_URL: `${FUNCTIONS_URL}/receiveAliasSms`,
  SMS_WEBHOOK_SECRET: 'development-sms-webhook-secret-not-for-production',
  SMS_CODE_SENDER: '+12125550100',
  SMS_COUNTRIES: 'US,CA,GB',
};

/** In North America, 555-0100 to 555-0199 of every area code are reserved for fiction. */
export function createFictionalNumber(areaCode: number, index: number): string {
  return `+1${areaCode}55501${String(index).padStart(2, '0')}`;
}

/** The local SMS endpoint reports every text to this number as undelivered, other than a code. */
export const UNREACHABLE_NUMBER = '+14155550199';

/** One element of `GET /sms`. */
export interface ReceivedSms {
  id: string;
  from: string;
  to: string;
  text: string;
}
