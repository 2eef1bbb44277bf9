import type {LinkVerdict} from '@porchlight/core/links/linkVerdict';
import type {ReactElement} from 'react';
import {Card} from '../../../shared/components/Card';
import {SectionLabel} from '../../../shared/components/SectionLabel';
import {IconLines, type IconLine} from '../../../shared/components/Steps';
import {Text} from '../../../shared/components/Text';
import {formatCount} from '../../../shared/format/count';
import {RISK_APPEARANCE} from '../wording/presentVerdict';

const MAX_ROW_COUNT = 8;

/** Lists each website of `links` once, with its highest risk. `links` has the riskiest first. */
export function LinkList({links}: {links: readonly LinkVerdict[]}): ReactElement {
  const linesByHost = new Map<string, IconLine>();
  for (const {host, risk} of links) {
    const {icon, tone, label} = RISK_APPEARANCE[risk];
    if (!linesByHost.has(host)) {
      linesByHost.set(host, {icon, tone, text: `${label}: ${host}`});
    }
  }
  const hiddenCount = linesByHost.size - MAX_ROW_COUNT;
  return (
    <>
      <SectionLabel>{`${formatCount(links.length, 'link')} checked`}</SectionLabel>
      <Card>
        <IconLines lines={[...linesByHost.values()].slice(0, MAX_ROW_COUNT)} />
        {hiddenCount > 0 && (
          <Text variant="secondary">
            And {formatCount(hiddenCount, 'more website')}, none riskier than these.
          </Text>
        )}
      </Card>
    </>
  );
}
