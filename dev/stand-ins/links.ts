import {createStore, type StoreApi} from 'zustand';
import type {Links} from '../../src/native/links';
import {createEmitter} from './emitter';

export interface LinksStandIn extends Links {
  /** What the app last handed to the system. */
  controls: StoreApi<{openedUrl: string | null}>;
  /** Opens the app with a link, as the system does. */
  openAppLink: (url: string) => void;
}

export function createLinksStandIn(): LinksStandIn {
  const controls = createStore<{openedUrl: string | null}>(() => ({openedUrl: null}));
  const appLinks = createEmitter<string>();
  const openUrl = (url: string): Promise<void> =>
    Promise.resolve(controls.setState({openedUrl: url}));
  return {
    controls,
    openAppLink: appLinks.emit,
    onOpen: appLinks.subscribe,
    openUrl,
    openAppSettings: () => openUrl('app-settings:'),
  };
}
