import type {LinkOptions} from '../links/analyzeLink';
import type {LinkVerdict} from '../links/linkVerdict';
import {collectMessageEvidence} from './messageEvidence';
import {listMessageReasons} from './messageReasons';
import {assertMessageLength, type MessageVerdict} from './messageVerdict';
import {getMessageRisk, scoreMessage} from './scoreMessage';
import {TEXT_WORDING_MODEL} from './textWording.generated';

export interface MessageAnalysis extends MessageVerdict {
  /** The verdict of each distinct link, in text order. */
  links: LinkVerdict[];
}

/** Judges a pasted text or chat. Throws a `RangeError` past `MAX_MESSAGE_LENGTH`. */
export function analyzeMessage(text: string, options: LinkOptions = {}): MessageAnalysis {
  assertMessageLength(text);
  const evidence = collectMessageEvidence(text, options);
  const {links, patterns} = evidence;
  const risk = getMessageRisk(scoreMessage(evidence, TEXT_WORDING_MODEL));
  if (risk === 'none') {
    return {risk, kind: null, reasons: [], links};
  }
  return {risk, kind: patterns[0]?.kind ?? 'other', reasons: listMessageReasons(evidence), links};
}
