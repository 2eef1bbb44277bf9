import {aliasLifecycle} from '../aliases/lifecycle';
import {breachLifecycle} from '../breaches/lifecycle';
import {emailSecurityLifecycle} from '../email-security/lifecycle';
import {familyLifecycle} from '../family/lifecycle';
import type {AccountLifecycle} from '../shared/accountLifecycle';
import {vpnLifecycle} from '../vpn/lifecycle';

/** Every feature that keeps state for a phone, or outside `users/{userId}`. */
export const ACCOUNT_LIFECYCLES: AccountLifecycle[] = [
  // First, so that helpers are told before a phone's protection is removed.
  familyLifecycle,
  emailSecurityLifecycle,
  vpnLifecycle,
  breachLifecycle,
  aliasLifecycle,
];
