export function createEmail(overrides = {}) {
  return {
    id: 'email',
    user_id: 'test-user',
    address: 'ann@mail.example',
    verified: true,
    created_at: 1,
    last_checked_at: Date.now(),
    checked_breach_count: 812,
    known_breach_ids: [],
    unmailed_breach_ids: [],
    ...overrides,
  };
}

export function createBreach(overrides = {}) {
  return {
    id: 'breach',
    monitored_email_id: 'email',
    name: 'Test Shop',
    breach_date: '2026-03-14',
    data_classes: ['Passwords'],
    resolved: false,
    found_at: 1,
    ...overrides,
  };
}
