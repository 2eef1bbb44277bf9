import {MAX_MESSAGE_LENGTH} from '@porchlight/core/messages/messageVerdict';
import {createStore} from 'zustand';
import {logFailure} from '../../services/log';
import {memoizeByObject} from '../../services/memoize';
import type {Session} from '../../services/session';
import type {ReadonlyStore} from '../../services/store';
import type {CheckOptions, CheckOutcome} from './checkResult';

export type CheckProgress = {status: 'idle' | 'checking' | 'failed'} | CheckOutcome;

export interface CheckState {
  text: string;
  progress: CheckProgress;
}

/** One field and its verdict. The text stays in memory and is never stored. */
export interface CheckStore extends ReadonlyStore<CheckState> {
  /** Drops the verdict, and any check in progress, because they belong to the earlier text. */
  setText: (text: string) => void;
  /** Never rejects: a failure becomes the state `failed`. */
  checkText: (text: string, options?: CheckOptions) => Promise<void>;
  checkClipboard: () => Promise<void>;
}

export function createCheckStore(session: Session): CheckStore {
  const {clipboard, haptics} = session.services;
  const store = createStore<CheckState>(() => ({text: '', progress: {status: 'idle'}}));

  function setText(text: string): void {
    store.setState({text, progress: {status: 'idle'}});
  }

  async function getProgressAfterCheck(
    text: string,
    options: CheckOptions,
  ): Promise<CheckProgress> {
    try {
      const {runCheck} = await import('./runCheck');
      return await runCheck(session, text, options);
    } catch (error) {
      logFailure('scam_check_failed', error);
      return {status: 'failed'};
    }
  }

  async function checkText(text: string, options: CheckOptions = {}): Promise<void> {
    if (text.trim() === '' || text.length > MAX_MESSAGE_LENGTH) {
      const refusal = text.trim() === '' ? 'empty' : 'too_long';
      store.setState({progress: {status: 'refused', refusal}});
      return;
    }
    const checking: CheckProgress = {status: 'checking'};
    store.setState({text, progress: checking});
    const progress = await getProgressAfterCheck(text, options);
    if (store.getState().progress !== checking) {
      return;
    }
    store.setState({progress});
    if (progress.status === 'done') {
      haptics.play(progress.result.risk === 'none' ? 'success' : 'warning');
    }
  }

  async function checkClipboard(): Promise<void> {
    const text = await clipboard.readText();
    if (text.trim() === '') {
      store.setState({progress: {status: 'refused', refusal: 'empty_clipboard'}});
    } else {
      await checkText(text);
    }
  }

  return {...store, setText, checkText, checkClipboard};
}

/** The Check tab's store, which shared text and the QR scanner also fill. */
export const getCheckTabStore = memoizeByObject(createCheckStore);
