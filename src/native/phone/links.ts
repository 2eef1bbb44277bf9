import {Linking} from 'react-native';
import {runDetached} from '../../services/log';
import type {Links} from '../links';

export const phoneLinks: Links = {
  onOpen(listener) {
    runDetached(
      'initial_link_failed',
      Linking.getInitialURL().then(url => url && listener(url)),
    );
    const subscription = Linking.addEventListener('url', ({url}) => listener(url));
    return () => subscription.remove();
  },
  async openUrl(url) {
    await Linking.openURL(url);
  },
  openAppSettings: () => Linking.openSettings(),
};
