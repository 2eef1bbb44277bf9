import {
  requestCodeCallable,
  signOutDeviceCallable,
  verifyCodeCallable,
} from '@porchlight/core/api/auth';
import {createTaskFunction} from '../shared/backgroundFunctions';
import {createCallable, createPublicCallable} from '../shared/callables';
import {sendSignInCode, signInWithCode} from './signIn';
import {requestSignOut, resumeSignOut, signOutQueue} from './signOut';

export const requestCode = createPublicCallable(requestCodeCallable, sendSignInCode);

export const verifyCode = createPublicCallable(verifyCodeCallable, signInWithCode);

export const signOutDevice = createCallable(signOutDeviceCallable, requestSignOut);

export const finishSignOut = createTaskFunction(signOutQueue, resumeSignOut);
