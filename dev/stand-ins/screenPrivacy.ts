import {createStore, type StoreApi} from 'zustand';
import type {ScreenPrivacy} from '../../src/native/screenPrivacy';

export interface ScreenPrivacyStandIn extends ScreenPrivacy {
  controls: StoreApi<{isEnabled: boolean}>;
}

export function createScreenPrivacyStandIn(): ScreenPrivacyStandIn {
  const controls = createStore(() => ({isEnabled: false}));
  return {controls, setEnabled: isEnabled => Promise.resolve(controls.setState({isEnabled}))};
}
