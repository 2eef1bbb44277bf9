import type {LinkVerdict} from '@porchlight/core/links/linkVerdict';
import type {MessageReason} from '@porchlight/core/messages/messageVerdict';
import {compareRisks, type Risk} from '@porchlight/core/schemas/risk';
import type {IconName} from '../../../shared/components/Icon';
import type {IconLine} from '../../../shared/components/Steps';
import type {Tone} from '../../../shared/theme/palette';
import type {CheckResult, ListGap} from '../checkResult';
import {CATEGORY_WORDING, describeLinkReason} from './linkWording';
import {MESSAGE_REASON_LINES, SCAM_KIND_WORDING} from './messageWording';

export interface VerdictPresentation {
  tone: Tone;
  icon: IconName;
  title: string;
  /** The kind of scam. */
  subtitle: string;
  lines: IconLine[];
  /** Continues the words "What to do:". */
  advice: string;
  /** What the check could not cover. */
  caveat: string | null;
}

const MAX_LINE_COUNT = 4;
const MAX_LINK_LINE_COUNT_IN_MESSAGE = 2;

export const RISK_APPEARANCE: Record<
  Risk,
  {tone: Tone; icon: IconName; title: string; label: string}
> = {
  high: {
    tone: 'danger',
    icon: 'alert-octagon',
    title: 'This looks like a scam',
    label: 'Dangerous',
  },
  medium: {tone: 'warning', icon: 'alert', title: 'This may be a scam', label: 'Suspicious'},
  low: {tone: 'warning', icon: 'help-circle', title: 'Be careful', label: 'Be careful'},
  none: {tone: 'success', icon: 'check-circle', title: 'No known danger', label: 'No known danger'},
};

const CAVEATS: Record<NonNullable<ListGap>, string> = {
  local_list: 'Our list of dangerous sites hasn’t downloaded yet, so we checked without it.',
  cloud: 'We couldn’t get today’s newest warnings, so we checked without them.',
};

const LOW_RISK_WORDING = {
  name: 'We can’t be sure about this one',
  advice:
    'go on only if you expected it and know who sent it. Don’t give a password, a code or card details.',
};
const NO_RISK_WORDING = {
  name: 'We found no signs of a scam',
  advice:
    'stay alert. If anyone asks for money, a password or a code, stop and ask someone you trust.',
};

function getKindWording({risk, message, links}: CheckResult): {name: string; advice: string} {
  if (compareRisks(risk, 'medium') < 0) {
    return risk === 'low' ? LOW_RISK_WORDING : NO_RISK_WORDING;
  }
  const category = links[0]?.category ?? null;
  const kind = message?.kind ?? 'other';
  return kind === 'other' && category !== null
    ? CATEGORY_WORDING[category]
    : SCAM_KIND_WORDING[kind];
}

function describeHarmlessLink({host, officialBrand}: LinkVerdict): IconLine {
  const owner = officialBrand ? `, which belongs to ${officialBrand.name}` : '';
  return {
    icon: officialBrand ? 'check-decagram-outline' : 'link-variant',
    text: `The link goes to ${host}${owner}.`,
  };
}

/** True when the link's own reasons state `reason` more exactly. */
function isStatedByLink(reason: MessageReason, link: LinkVerdict | undefined): boolean {
  return reason === 'risky_link' || (reason === 'brand_link_mismatch' && link?.category != null);
}

function listLines({risk, message, links}: CheckResult): IconLine[] {
  const [riskiestLink] = links;
  if (risk === 'none') {
    return riskiestLink && links.length === 1 ? [describeHarmlessLink(riskiestLink)] : [];
  }
  const linkLines = (riskiestLink?.reasons ?? []).map(describeLinkReason);
  const messageLines = (message?.reasons ?? [])
    .filter(reason => !isStatedByLink(reason, riskiestLink))
    .map(reason => MESSAGE_REASON_LINES[reason]);
  const linkLineCount = Math.min(
    MAX_LINK_LINE_COUNT_IN_MESSAGE,
    Math.max(1, MAX_LINE_COUNT - 1 - messageLines.length),
  );
  const shownLinkLines = messageLines.length === 0 ? linkLines : linkLines.slice(0, linkLineCount);
  return [...shownLinkLines, ...messageLines].slice(0, MAX_LINE_COUNT);
}

export function presentVerdict(result: CheckResult): VerdictPresentation {
  const {tone, icon, title} = RISK_APPEARANCE[result.risk];
  const {name, advice} = getKindWording(result);
  const isAdultContent = name === CATEGORY_WORDING.adult.name;
  return {
    tone,
    icon,
    title: isAdultContent ? 'Adult or illegal content' : title,
    subtitle: name,
    lines: listLines(result),
    advice,
    caveat: result.listGap && CAVEATS[result.listGap],
  };
}
