import {randomUUID} from 'node:crypto';
import {invitationCodeSchema} from '@porchlight/core/family/invitationCode';
import {DEVICE_ALERTS, type DeviceAlertKind} from '@porchlight/core/schemas/alert';
import {MAX_CONTACT_AGE_MS, type StatusReport} from '@porchlight/core/schemas/familyLink';
import {idSchema} from '@porchlight/core/schemas/fields';
import {DAY_MS, HOUR_MS} from '@porchlight/core/time';
import {Router} from 'express';
import {z} from 'zod';
import {endSession} from '../../functions/src/auth/endSession';
import {enqueueContactChecks} from '../../functions/src/family/contactCheck';
import {getStatusReports, readLinks, writeLink} from '../../functions/src/family/documents';
import {acceptInvitation, createInvitation} from '../../functions/src/family/invitations';
import {confirmLink} from '../../functions/src/family/links';
import {readSummary} from '../../functions/src/family/summaries';
import {writeAlert} from '../../functions/src/shared/alerts';
import type {Dependencies} from '../../functions/src/shared/dependencies';
import {deleteDocuments, getUserCollection} from '../../functions/src/shared/documents';
import type {Caller} from '../../functions/src/shared/sessions';
import {signInWithoutCode} from '../sample-data/accounts';
import {RELATIVE_ACTIONS, type RelativeAction} from '../sample-data/family';
import type {DevFeature, SampleAccount} from './devFeature';

const PHONE = {id: 'sample-family-phone', platform: 'android', name: 'Galaxy A16'} as const;
const LINK_AGE_MS = 40 * DAY_MS;

const PROTECTED_REPORT: StatusReport = {
  status: 'protected',
  protections: {
    email_security: true,
    breach_monitor: true,
    vpn: false,
    network_security: true,
    app_security: true,
  },
};

const userRequestSchema = z.object({user_id: idSchema});
const actionRequestSchema = userRequestSchema.extend({
  action: z.enum(Object.values(RELATIVE_ACTIONS)),
});

async function updatePhone(
  {firestore}: Dependencies,
  {userId, deviceId}: Caller,
  fields: object,
): Promise<void> {
  await getUserCollection(firestore, userId, 'devices').doc(deviceId).update(fields);
}

/** Signs a protected phone in to the account of `email`. */
async function signInMember(dependencies: Dependencies, email: string): Promise<SampleAccount> {
  const {firestore, clock} = dependencies;
  const {userId} = await signInWithoutCode(dependencies, email, PHONE);
  const member = {userId, deviceId: PHONE.id, email};
  await getStatusReports(firestore, userId).doc(PHONE.id).set(PROTECTED_REPORT);
  const fields = {safe_mode_on: true, last_contact_at: clock.now() - 2 * HOUR_MS};
  await updatePhone(dependencies, member, fields);
  return member;
}

/** The suffix keeps the families of parallel tests apart. */
function createMember(dependencies: Dependencies, name: string): Promise<SampleAccount> {
  return signInMember(dependencies, `${name}.${randomUUID().slice(0, 4)}@mail.example`);
}

function linkAccounts(
  dependencies: Dependencies,
  relative: SampleAccount,
  helper: SampleAccount,
): Promise<void> {
  const {firestore, clock} = dependencies;
  return firestore.runTransaction(async transaction =>
    writeLink(firestore, transaction, {
      id: randomUUID(),
      created_at: clock.now() - LINK_AGE_MS,
      relative: {id: relative.userId, email: relative.email},
      helper: {id: helper.userId, email: helper.email},
      summary: await readSummary(dependencies, transaction, relative.userId),
    }),
  );
}

/** Does what the relative's phone would. The real triggers and checks then tell the helpers. */
async function applyAction(
  dependencies: Dependencies,
  relative: SampleAccount,
  action: RelativeAction,
): Promise<void> {
  const {firestore, clock} = dependencies;
  const raiseAlert = (kind: DeviceAlertKind): Promise<void> => {
    const ids = {user_id: relative.userId, ref_id: randomUUID(), eventKey: randomUUID()};
    return firestore.runTransaction(transaction =>
      Promise.resolve(writeAlert(dependencies, transaction, {...DEVICE_ALERTS[kind], ...ids})),
    );
  };
  switch (action) {
    case 'blockOverridden':
    case 'remoteControlApp':
      return raiseAlert(action);
    case 'stopSafeMode':
      return updatePhone(dependencies, relative, {safe_mode_on: false});
    case 'loseContact':
      await updatePhone(dependencies, relative, {
        last_contact_at: clock.now() - MAX_CONTACT_AGE_MS - HOUR_MS,
      });
      return enqueueContactChecks(dependencies);
    case 'signOut':
      return endSession(dependencies, relative);
    case 'recover':
      await deleteDocuments(getUserCollection(firestore, relative.userId, 'alerts'));
      await signInMember(dependencies, relative.email);
  }
}

function createRouter(dependencies: Dependencies): Router {
  const readRelativeLinks = async (helperId: string) =>
    (await readLinks(dependencies.firestore, helperId)).filter(({role}) => role === 'helper');
  return Router()
    .post('/family/accept', async (request, response) => {
      const code = z.object({code: invitationCodeSchema}).parse(request.body);
      const helper = await createMember(dependencies, 'anna');
      response.json(await acceptInvitation(dependencies, helper, code));
    })
    .post('/family/invite', async (_request, response) => {
      const relative = await createMember(dependencies, 'walter');
      response.json(await createInvitation(dependencies, relative));
    })
    .post('/family/confirm', async (request, response) => {
      const links = await readRelativeLinks(userRequestSchema.parse(request.body).user_id);
      for (const {id, other_user_id: userId} of links.filter(({state}) => state === 'pending')) {
        await confirmLink(dependencies, {userId, deviceId: PHONE.id}, {link_id: id});
      }
      response.json({});
    })
    .post('/family/action', async (request, response) => {
      const {user_id: helperId, action} = actionRequestSchema.parse(request.body);
      const link = (await readRelativeLinks(helperId)).find(({state}) => state === 'active');
      if (!link?.other_email) {
        throw new Error(`user_id ${helperId} helps no relative`);
      }
      const relative = {userId: link.other_user_id, deviceId: PHONE.id, email: link.other_email};
      await applyAction(dependencies, relative, action);
      response.json({});
    });
}

export const familyFeature: DevFeature = {
  createRouter,
  async seedSampleAccount(dependencies, account) {
    const [helper, relative] = await Promise.all([
      createMember(dependencies, 'anna'),
      createMember(dependencies, 'walter'),
    ]);
    await linkAccounts(dependencies, account, helper);
    await linkAccounts(dependencies, relative, account);
  },
};
