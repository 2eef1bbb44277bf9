import {hashKeyPrefix} from '@porchlight/core/blocklist/hash';
import {splitHost} from '@porchlight/core/links/host';
import {writeGeneratedModule} from '../generatedModule';
import {readLinkData} from '../links/examples';

/** CDN, API and telemetry domains, which browser rankings lack. */
const INFRASTRUCTURE_SOURCE = 'umbrella-head';

/** Writes the built-in allowlist of the blocklist builder, as sorted big-endian 32-bit hashes. */
export function trainModel(dataDirectory: string): void {
  const {popular, hosts, officialDomains} = readLinkData(dataDirectory);
  const rows = [...popular, ...hosts.filter(row => row.source === INFRASTRUCTURE_SOURCE)];
  const domains = [...rows.map(row => row.registrableDomain), ...officialDomains].filter(
    domain => !splitHost(domain).hasPrivateSuffix,
  );
  const hashes = Uint32Array.from(new Set(domains.map(hashKeyPrefix))).sort();
  const bytes = Buffer.alloc(hashes.byteLength);
  hashes.forEach((hash, index) => bytes.writeUInt32BE(hash, index * hashes.BYTES_PER_ELEMENT));
  writeGeneratedModule('functions/src/blocklist/popularDomains.generated.ts', {
    POPULAR_DOMAIN_HASHES: bytes.toString('base64'),
  });
}
