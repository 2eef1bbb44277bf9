import type {Alert} from '@porchlight/core/schemas/alert';

export function createAlert(overrides: Partial<Alert> = {}): Alert {
  return {
    id: 'alert-1',
    user_id: 'test-user',
    device_id: null,
    source: 'breach',
    severity: 'critical',
    title: 'Your email was in a data leak',
    ref_id: 'item-1',
    read: false,
    at: Date.now(),
    ...overrides,
  };
}
