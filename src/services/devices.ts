import {deviceSchema, type Device} from '@porchlight/core/schemas/device';
import {queueDocumentUpdate} from './backendActions';
import {defineCachedQuery} from './cachedQuery';
import type {Session} from './session';

export const getDevicesQuery = defineCachedQuery<Device>({
  key: 'devices',
  collection: 'devices',
  schema: deviceSchema,
});

type WritableDeviceFields = Partial<Omit<Device, 'id' | 'user_id' | 'platform'>>;

export function updateOwnDevice(session: Session, fields: WritableDeviceFields): Promise<void> {
  return queueDocumentUpdate(session, {collection: 'devices', id: session.device.id, fields});
}
