/** The part of Web Crypto that the authenticator needs. Hermes has no global `crypto`. */
export type WebCrypto = Pick<Crypto, 'subtle' | 'getRandomValues' | 'randomUUID'>;
