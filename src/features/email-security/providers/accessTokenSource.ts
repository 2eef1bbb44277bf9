import type {MailAccount, MailAuthorizer} from './mailAuthorizer';

export interface AccessTokenSource {
  getAccessToken(): Promise<string>;
  /** Returns a replacement for `rejectedAccessToken`. Concurrent callers share one refresh. */
  renewAccessToken(rejectedAccessToken: string): Promise<string>;
}

export interface AccessTokenSourceOptions {
  authorizer: MailAuthorizer;
  account: MailAccount;
  /** The token that consent just returned, if any. */
  accessToken: string | null;
  saveRefreshToken: (refreshToken: string) => Promise<void>;
}

/** Keeps the access token in memory and uses it until the provider rejects it. */
export function createAccessTokenSource(options: AccessTokenSourceOptions): AccessTokenSource {
  let {account, accessToken} = options;
  let pendingRefresh: Promise<string> | null = null;

  async function refreshAccessToken(): Promise<string> {
    const grant = await options.authorizer.refreshGrant(account, accessToken);
    if (grant.refreshToken !== null && grant.refreshToken !== account.refreshToken) {
      account = {...account, refreshToken: grant.refreshToken};
      await options.saveRefreshToken(grant.refreshToken);
    }
    accessToken = grant.accessToken;
    return accessToken;
  }

  async function getTokenOtherThan(rejectedAccessToken: string | null): Promise<string> {
    if (accessToken !== null && accessToken !== rejectedAccessToken) {
      return accessToken;
    }
    pendingRefresh ??= refreshAccessToken().finally(() => {
      pendingRefresh = null;
    });
    return pendingRefresh;
  }

  return {getAccessToken: () => getTokenOtherThan(null), renewAccessToken: getTokenOtherThan};
}
