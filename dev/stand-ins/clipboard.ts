import {createStore, type StoreApi} from 'zustand';
import type {Clipboard} from '../../src/native/clipboard';

export interface ClipboardStandIn extends Clipboard {
  controls: StoreApi<{text: string}>;
}

export function createClipboardStandIn(): ClipboardStandIn {
  const controls = createStore(() => ({text: ''}));
  return {
    controls,
    readText: () => Promise.resolve(controls.getState().text),
    writeText: text => Promise.resolve(controls.setState({text})),
  };
}
