import * as ScreenCapture from 'expo-screen-capture';
import {Platform} from 'react-native';
import type {ScreenPrivacy} from '../screenPrivacy';

const MAX_BLUR_INTENSITY = 1;

export function createPhoneScreenPrivacy(): ScreenPrivacy {
  return {
    async setEnabled(isEnabled) {
      const changes = [
        isEnabled
          ? ScreenCapture.preventScreenCaptureAsync()
          : ScreenCapture.allowScreenCaptureAsync(),
      ];
      // On Android, FLAG_SECURE already blanks the app switcher.
      if (Platform.OS === 'ios') {
        changes.push(
          isEnabled
            ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
            : ScreenCapture.disableAppSwitcherProtectionAsync(),
        );
      }
      await Promise.all(changes);
    },
  };
}
