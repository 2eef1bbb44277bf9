import {MINUTE_MS} from '@porchlight/core/time';

export function createMailbox(overrides = {}) {
  return {
    id: 'mailbox-1',
    user_id: 'test-user',
    device_id: 'this-phone',
    address: 'ruth@gmail.example',
    provider: 'gmail',
    status: 'connected',
    last_scanned_at: Date.now() - 4.5 * MINUTE_MS,
    connected_at: 1,
    created_at: 1,
    ...overrides,
  };
}

export function createStoredFinding(overrides = {}) {
  return {
    id: 'finding-1',
    mailbox_id: 'mailbox-1',
    message_ref: 'ref-1',
    sender: 'billing@renew-desk.example',
    sender_name: 'Billing Department',
    subject: 'Your plan has renewed',
    reasons: ['fake_invoice', 'suspicious_sender'],
    signals: ['callback_number', 'brand_name_mismatch'],
    risk: 'high',
    partly_checked: false,
    user_verdict: 'none',
    at: Date.now(),
    ...overrides,
  };
}
