import {generateHotpCode, getRemainingMs, getTimeStep} from '@porchlight/core/otp/totp';
import type {AuthAccount} from '@porchlight/core/schemas/authAccount';
import {SECOND_MS} from '@porchlight/core/time';
import {useEffect, useState} from 'react';
import {useStore} from 'zustand';
import {runDetached} from '../../../services/log';
import {useServices} from '../../../shared/hooks/useRuntime';
import {getTicker} from '../ticker';

const MAX_EXPIRY_WARNING_MS = 10 * SECOND_MS;

interface Codes {
  /** Undefined until generated. A code of another account or period is never returned. */
  currentCode: string | undefined;
  nextCode: string | undefined;
  isExpiring: boolean;
}

interface GeneratedCodes {
  account: AuthAccount;
  firstTimeStep: number;
  codes: string[];
}

/** Renders twice a period. The next code is generated ahead, so it is ready on the boundary. */
export function useCodes(account: AuthAccount): Codes {
  const services = useServices();
  const ticker = getTicker(services);
  const {period} = account;
  const warningMs = Math.min(MAX_EXPIRY_WARNING_MS, (period * SECOND_MS) / 3);
  const timeStep = useStore(ticker, nowMs => getTimeStep(period, nowMs));
  const isExpiring = useStore(ticker, nowMs => getRemainingMs(period, nowMs) <= warningMs);
  const [generated, setGenerated] = useState<GeneratedCodes | null>(null);

  useEffect(() => {
    let isCurrent = true;
    async function generateCodes(): Promise<void> {
      const codes = await Promise.all(
        [timeStep, timeStep + 1].map(step => generateHotpCode(services.crypto, account, step)),
      );
      if (isCurrent) {
        setGenerated({account, firstTimeStep: timeStep, codes});
      }
    }
    runDetached('code_generation_failed', generateCodes());
    return () => {
      isCurrent = false;
    };
  }, [account, services, timeStep]);

  // The list recycles rows, so `generated` can belong to the row's previous account.
  const getCode = (step: number): string | undefined =>
    generated?.account === account ? generated.codes[step - generated.firstTimeStep] : undefined;

  return {currentCode: getCode(timeStep), nextCode: getCode(timeStep + 1), isExpiring};
}
