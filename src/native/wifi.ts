import type {NetworkFacts} from '@porchlight/core/network/networkFacts';

/**
 * Phones reveal a network's name only with precise location. `blocked`: only the app's settings can
 * allow it. `switched_off`: it is allowed, but location is off for the whole phone.
 */
export type LocationAccess = 'granted' | 'requestable' | 'blocked' | 'switched_off';

/** The network beneath any VPN. */
export interface Wifi {
  readNetwork(): Promise<NetworkFacts>;
  getLocationAccess(): Promise<LocationAccess>;
  /** Shows the system prompt for `requestable`, and the settings page that helps otherwise. */
  requestLocationAccess(): Promise<void>;
  /** Returns the function that unsubscribes `listener`. */
  subscribeToChanges(listener: () => void): () => void;
}
