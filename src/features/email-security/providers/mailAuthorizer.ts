export interface MailGrant {
  accessToken: string;
  /** Null when the provider issued none, or when the system keeps it. */
  refreshToken: string | null;
}

export interface MailAccount {
  address: string;
  refreshToken: string | null;
}

/** Obtains, refreshes and revokes the user's grant at one provider. */
export interface MailAuthorizer {
  /** Resolves to null if the user cancels. `address` preselects the account to reconnect. */
  requestConsent(address: string | null): Promise<MailGrant | null>;
  /** Throws `access_expired` once the grant has lapsed. */
  refreshGrant(account: MailAccount, rejectedAccessToken: string | null): Promise<MailGrant>;
  revokeGrant(account: MailAccount): Promise<void>;
}
