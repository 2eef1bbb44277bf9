import {isSharedHost, servesUserContent} from '@porchlight/core/links/host';
import {formatCanonicalUrl, type ParsedUrl} from '@porchlight/core/links/url';
import {isWellKnownHost} from '@porchlight/core/links/wellKnownDomains';
import type {CloudVerdict} from '@porchlight/core/dns/cloudChecker';
import {analyzeInput} from '@porchlight/core/messages/analyzeInput';
import {getCloudChecker, loadBlocklistLookup} from '../../services/blocklist';
import type {Session} from '../../services/session';
import type {CheckOptions, CheckOutcome} from './checkResult';
import {findRefusal} from './findRefusal';

const MAX_CLOUD_LOOKUP_COUNT = 10;

/** A well-known site is not looked up, unless third parties can publish on it. */
function needsCloudLookup({host}: ParsedUrl): boolean {
  return !isWellKnownHost(host) || isSharedHost(host) || servesUserContent(host);
}

async function lookUpInCloud(
  session: Session,
  urls: readonly ParsedUrl[],
  isAdultFilterOn: boolean,
): Promise<Map<string, CloudVerdict>> {
  const {isOnline} = session.services.connectivity.getState();
  const entries = urls.map(async (url, index): Promise<[string, CloudVerdict]> => [
    formatCanonicalUrl(url),
    isOnline && index < MAX_CLOUD_LOOKUP_COUNT
      ? await getCloudChecker(session).checkUrl(url, isAdultFilterOn)
      : {state: 'unchecked'},
  ]);
  return new Map(await Promise.all(entries));
}

/**
 * Judges `text` with the phone's list and signals, then asks the cloud list about its links. Only
 * hash prefixes leave the phone. This module loads the models, so import it lazily.
 */
export async function runCheck(
  session: Session,
  text: string,
  {isLinkRequired = false, isAdultFilterOn = false}: CheckOptions,
): Promise<CheckOutcome> {
  const refusal = findRefusal(text, isLinkRequired);
  if (refusal !== null) {
    return {status: 'refused', refusal};
  }
  const lookupLocalList = await loadBlocklistLookup(session, isAdultFilterOn);
  const seenUrls = new Map<string, ParsedUrl>();
  const localResult = analyzeInput(text, {
    lookupBlocklist(url) {
      seenUrls.set(formatCanonicalUrl(url), url);
      return lookupLocalList?.(url) ?? null;
    },
  });
  if (localResult.risk === 'high' || seenUrls.size === 0) {
    return {status: 'done', result: {...localResult, listGap: null}};
  }

  const cloudVerdicts = await lookUpInCloud(
    session,
    [...seenUrls.values()].filter(needsCloudLookup),
    isAdultFilterOn,
  );
  const cloudStates = new Set([...cloudVerdicts.values()].map(verdict => verdict.state));
  if (cloudStates.has('listed')) {
    const result = analyzeInput(text, {
      lookupBlocklist(url) {
        const verdict = cloudVerdicts.get(formatCanonicalUrl(url));
        return verdict?.state === 'listed' ? verdict.category : null;
      },
    });
    return {status: 'done', result: {...result, listGap: null}};
  }
  const cloudGap = cloudStates.has('unchecked') ? 'cloud' : null;
  return {
    status: 'done',
    result: {...localResult, listGap: lookupLocalList ? cloudGap : 'local_list'},
  };
}
