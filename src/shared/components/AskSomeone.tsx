import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {createCallUrl, createTextMessageUrl, getContacts} from '../../services/contacts';
import {useAsyncAction} from '../hooks/useAsyncAction';
import {useSession} from '../hooks/useSession';
import {HERO_COLORS, type HeroKind} from '../theme/palette';
import {Button, type ButtonProps} from './Button';
import {Columns} from './Columns';
import {Text} from './Text';

/** About six text messages. A longer one fails to open in some messaging apps. */
const MAX_QUOTED_LENGTH = 900;

interface AskSomeoneProps {
  question: string;
  /** What the user was sent. Its links are made untappable. */
  quotedText: string;
  variant?: ButtonProps['variant'];
  hero?: HeroKind;
}

async function composeMessage(question: string, quotedText: string): Promise<string> {
  const {defangLinks} = await import('@porchlight/core/links/defangLinks');
  const quote = defangLinks(quotedText);
  const isCut = quote.length > MAX_QUOTED_LENGTH;
  return `${question}\n\n${quote.slice(0, MAX_QUOTED_LENGTH)}${isCut ? '…' : ''}`;
}

/** Calls or texts the saved contact in one tap. Without one, it opens the share sheet. */
export function AskSomeone({question, quotedText, variant, hero}: AskSomeoneProps): ReactElement {
  const session = useSession();
  const {files, links} = session.services;
  const contact = useStore(getContacts(session)).trusted_person;
  const call = useAsyncAction((phoneNumber: string) => links.openUrl(createCallUrl(phoneNumber)));
  const write = useAsyncAction(async () => {
    const message = await composeMessage(question, quotedText);
    const isIos = session.device.platform === 'ios';
    await (contact
      ? links.openUrl(createTextMessageUrl(contact.phone_number, message, isIos))
      : files.shareText(message));
  });

  const appearance = {variant, hero};
  if (!contact) {
    return (
      <Button
        {...appearance}
        icon="account-heart"
        label="Ask someone I trust"
        onPress={write.run}
      />
    );
  }
  return (
    <>
      <Text
        variant="secondaryStrong"
        tone="neutral"
        color={hero && HERO_COLORS[hero].text}
        isCentered>
        Ask someone I trust
      </Text>
      <Columns>
        <Button
          {...appearance}
          icon="phone"
          label={`Call ${contact.name}`}
          onPress={() => call.run(contact.phone_number)}
        />
        <Button
          {...appearance}
          icon="message-text"
          label={`Text ${contact.name}`}
          onPress={write.run}
        />
      </Columns>
    </>
  );
}
