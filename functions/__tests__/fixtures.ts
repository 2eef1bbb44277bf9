import {getUserCollection} from '../src/shared/documents';

export async function readUserCollection({firestore}, {userId}, name) {
  const {docs} = await getUserCollection(firestore, userId, name).get();
  return docs.map(snapshot => snapshot.data());
}

export function createReportedFinding(overrides = {}) {
  return {
    message_ref: 'message',
    sender: 'billing@renew-desk.example',
    sender_name: 'Billing',
    subject: 'Your plan has renewed',
    reasons: ['fake_invoice', 'suspicious_sender'],
    signals: ['callback_number', 'brand_name_mismatch'],
    risk: 'high',
    partly_checked: false,
    at: Date.now(),
    ...overrides,
  };
}
