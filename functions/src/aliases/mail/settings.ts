import {createPrivateKey} from 'node:crypto';
import {Resolver} from 'node:dns/promises';
import {SECOND_MS} from '@porchlight/core/time';
import type {DNSResolver} from 'mailauth';
import {z} from 'zod';
import type {Dependencies} from '../../shared/dependencies';
import {defineSettings, secretKeySchema} from '../../shared/settings';

const DNS_TIMEOUT_MS = 3 * SECOND_MS;

/** With any other key, nodemailer would send the message unsigned and report no error. */
function isRsaPrivateKey(pem: string): boolean {
  try {
    return createPrivateKey(pem).asymmetricKeyType === 'rsa';
  } catch {
    return false;
  }
}

export const aliasMailSettings = defineSettings({
  variables: {
    DKIM_SELECTOR: z.string().regex(/^[a-z0-9-]+$/),
    /** `address` or `address:port`. The default is the system's resolver. */
    DNS_SERVER: z.string().optional(),
  },
  secrets: {
    MAIL_GATEWAY_SECRET: secretKeySchema,
    DKIM_PRIVATE_KEY: z
      .string()
      .refine(isRsaPrivateKey, 'Expected an RSA private key in PEM format'),
  },
});

export interface MailDependencies extends Dependencies {
  /** Answers the SPF, DKIM and DMARC lookups. */
  resolveDns: DNSResolver;
}

export function createDnsResolver(): DNSResolver {
  const {DNS_SERVER} = aliasMailSettings.get();
  const resolver = new Resolver({timeout: DNS_TIMEOUT_MS, tries: 2});
  if (DNS_SERVER) {
    resolver.setServers([DNS_SERVER]);
  }
  return (name, type) => resolver.resolve(name, type) as ReturnType<DNSResolver>;
}
