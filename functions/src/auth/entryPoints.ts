import {
  requestCodeCallable,
  signOutDeviceCallable,
  verifyCodeCallable,
} from '@porchlight/core/api/auth';
import {createCallable, createPublicCallable} from '../shared/callables';
import {endSession} from './endSession';
import {sendSignInCode, signInWithCode} from './signIn';

export const requestCode = createPublicCallable(requestCodeCallable, sendSignInCode);

export const verifyCode = createPublicCallable(verifyCodeCallable, signInWithCode);

export const signOutDevice = createCallable(
  signOutDeviceCallable,
  async (dependencies, {userId}, request) => {
    await endSession(dependencies, {userId, deviceId: request.device_id});
    return {};
  },
);
