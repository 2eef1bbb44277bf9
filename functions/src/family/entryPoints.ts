import {
  acceptFamilyInvitationCallable,
  confirmFamilyLinkCallable,
  createFamilyInvitationCallable,
  endFamilyLinkCallable,
  reportFamilyStatusCallable,
} from '@porchlight/core/api/family';
import {alertSchema} from '@porchlight/core/schemas/alert';
import {deviceSchema} from '@porchlight/core/schemas/device';
import type {DocumentSnapshot} from 'firebase-admin/firestore';
import {
  onDocumentUpdated,
  onDocumentWritten,
  type Change,
  type FirestoreEvent,
} from 'firebase-functions/firestore';
import type {z} from 'zod';
import {createScheduledFunction, createTaskFunction} from '../shared/backgroundFunctions';
import {createCallable} from '../shared/callables';
import {bindSecrets, getDependencies} from '../shared/dependencies';
import {checkContactBatch, contactCheckQueue, enqueueContactChecks} from './contactCheck';
import {acceptInvitation, createInvitation} from './invitations';
import {confirmLink, endLink} from './links';
import {handleAlertChange, handleDeviceChange, type DocumentChange} from './relativeEvents';
import {saveStatusReport} from './summaries';

const TRIGGER_OPTIONS = bindSecrets({retry: true, settings: []});

/** An invalid document reads as absent, because an exception would be retried for a day. */
function parseChange<Schema extends z.ZodType>(
  {data, time}: FirestoreEvent<Change<DocumentSnapshot> | undefined>,
  schema: Schema,
): DocumentChange<z.output<Schema>> {
  return {
    before: schema.safeParse(data?.before.data()).data ?? null,
    after: schema.safeParse(data?.after.data()).data ?? null,
    timeMs: Date.parse(time),
  };
}

export const createFamilyInvitation = createCallable(
  createFamilyInvitationCallable,
  createInvitation,
);

export const acceptFamilyInvitation = createCallable(
  acceptFamilyInvitationCallable,
  acceptInvitation,
);

export const confirmFamilyLink = createCallable(confirmFamilyLinkCallable, confirmLink);

export const endFamilyLink = createCallable(endFamilyLinkCallable, endLink);

export const reportFamilyStatus = createCallable(reportFamilyStatusCallable, saveStatusReport);

export const shareAlertWithFamily = onDocumentWritten(
  {...TRIGGER_OPTIONS, document: 'users/{userId}/alerts/{alertId}'},
  event => handleAlertChange(getDependencies(), parseChange(event, alertSchema)),
);

export const shareDeviceWithFamily = onDocumentUpdated(
  {...TRIGGER_OPTIONS, document: 'users/{userId}/devices/{deviceId}'},
  event => handleDeviceChange(getDependencies(), parseChange(event, deviceSchema)),
);

export const checkFamilyContact = createScheduledFunction(
  {schedule: 'every 1 hours', timeoutSeconds: 540},
  enqueueContactChecks,
);

export const checkFamilyContactBatch = createTaskFunction(contactCheckQueue, checkContactBatch);
