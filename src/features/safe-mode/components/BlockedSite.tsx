import type {BlockEvent} from '@porchlight/core/schemas/blockEvent';
import type {ReactElement} from 'react';
import {AskSomeone} from '../../../shared/components/AskSomeone';
import {Button} from '../../../shared/components/Button';
import {HoldButton} from '../../../shared/components/HoldButton';
import {Text} from '../../../shared/components/Text';
import {useAsyncAction} from '../../../shared/hooks/useAsyncAction';
import {useSession} from '../../../shared/hooks/useSession';
import {HERO_COLORS} from '../../../shared/theme/palette';
import {BLOCK_CATEGORIES} from '../wording';
import {overrideBlock} from '../overrides';
import {BlockLayout} from './BlockLayout';

const CALLER_WARNING = 'If someone on the phone is telling you to do this, hang up.';

function getTitle({action, category, origin}: BlockEvent): string {
  if (action === 'overridden') {
    return 'This website is blocked again';
  }
  if (category === 'adult') {
    return 'This website is blocked';
  }
  return origin === 'signals'
    ? 'We stopped a suspicious website'
    : 'We stopped a dangerous website';
}

export function BlockedSite({
  event,
  onClose,
}: {
  event: BlockEvent;
  onClose: () => void;
}): ReactElement {
  const session = useSession();
  const override = useAsyncAction((isPermanent: boolean) =>
    overrideBlock(session, event, {isPermanent}),
  );
  const {name, explanation} = BLOCK_CATEGORIES[event.category];
  const hero = event.category === 'adult' ? 'inactive' : 'atRisk';
  const isUnlisted = event.origin === 'signals';
  return (
    <BlockLayout
      hero={hero}
      icon="hand-back-right"
      categoryName={name}
      title={getTitle(event)}
      message={
        isUnlisted ? 'Nobody has reported it yet, but its address looks like a scam.' : explanation
      }
      domain={event.domain}>
      <Button hero={hero} label="Go back" onPress={onClose} />
      {event.category !== 'adult' && (
        <AskSomeone
          hero={hero}
          variant="tonal"
          question="Porchlight blocked this website. Do you think it is a scam?"
          quotedText={event.domain}
        />
      )}
      <HoldButton
        hero={hero}
        label="Proceed anyway"
        warning={CALLER_WARNING}
        onComplete={() => override.run(false)}
      />
      {isUnlisted && (
        <HoldButton
          hero={hero}
          label="Always allow"
          warning={CALLER_WARNING}
          onComplete={() => override.run(true)}
        />
      )}
      <Text variant="secondary" color={HERO_COLORS[hero].text} isCentered>
        {`Hold for 3 seconds. ${CALLER_WARNING}`}
      </Text>
    </BlockLayout>
  );
}
