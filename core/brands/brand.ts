export type BrandKind =
  | 'bank'
  | 'payment'
  | 'crypto'
  | 'courier'
  | 'government'
  | 'toll'
  | 'technology'
  | 'retail'
  | 'telecom';

export interface Brand {
  /** The name shown to users. */
  name: string;
  kind: BrandKind;
  /** Lowercase letters and digits: how the name is spelled in a hostname. */
  tokens: readonly string[];
  /** Domains that the brand operates, subdomains included. */
  domains: readonly string[];
}

/** Parses lines of the form `Name | token token | domain domain`. */
export function parseBrandTable(kind: BrandKind, table: string): Brand[] {
  return table
    .trim()
    .split('\n')
    .map(line => {
      const [name = '', tokens = '', domains = ''] = line.split('|').map(cell => cell.trim());
      return {name, kind, tokens: tokens.split(' '), domains: domains.split(' ')};
    });
}
