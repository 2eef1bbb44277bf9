import {breachLifecycle} from '../breaches/lifecycle';
import type {AccountLifecycle} from '../shared/accountLifecycle';

/** Every feature that keeps state for a phone, or outside `users/{userId}`. */
export const ACCOUNT_LIFECYCLES: AccountLifecycle[] = [breachLifecycle];
