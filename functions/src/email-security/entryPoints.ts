import {
  addMailboxCallable,
  removeMailboxCallable,
  scanMailboxCallable,
} from '@porchlight/core/api/emailSecurity';
import {createCallable} from '../shared/callables';
import {deleteMailbox, saveMailbox} from './mailboxes';
import {recordScan} from './recordScan';

/** Holds MAX_FINDINGS_PER_REPORT findings whose text fields are full of three-byte characters. */
const MAX_REPORT_BYTES = 128 * 1024;

export const addMailbox = createCallable(addMailboxCallable, saveMailbox);

export const removeMailbox = createCallable(removeMailboxCallable, deleteMailbox);

export const scanMailbox = createCallable(scanMailboxCallable, recordScan, {
  maxRequestBytes: MAX_REPORT_BYTES,
});
