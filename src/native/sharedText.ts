import type {Unsubscribe} from '../services/store';

/** Text that the user sends to this app from another app's share sheet. */
export interface SharedText {
  /** Reports each share once, including one that arrived before `listener` was added. */
  onReceive(listener: (text: string) => void): Unsubscribe;
}
