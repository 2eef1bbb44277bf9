import {AppState as SystemAppState} from 'react-native';
import {createStore} from 'zustand';
import type {AppState} from '../appState';

export function createPhoneAppState(): AppState {
  const store = createStore(() => ({isForeground: SystemAppState.currentState !== 'background'}));
  SystemAppState.addEventListener('change', status => {
    const isForeground = status !== 'background';
    if (isForeground !== store.getState().isForeground) {
      store.setState({isForeground});
    }
  });
  return store;
}
