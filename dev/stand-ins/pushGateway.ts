import type {PushGateway, PushMessage} from '../../src/services/pushGateway';
import {createEmitter} from './emitter';

export interface FakePushGateway extends PushGateway {
  deliver: (message: PushMessage) => void;
}

/** Delivers alerts in process, with no backend. */
export function createFakePushGateway(): FakePushGateway {
  const messages = createEmitter<PushMessage>();
  return {deliver: messages.emit, onMessage: messages.subscribe, register: () => Promise.resolve()};
}
