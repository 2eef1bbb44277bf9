import {
  MAX_HELPER_COUNT,
  MAX_RELATIVE_COUNT,
  type FamilyLink,
  type FamilyRole,
} from '@porchlight/core/schemas/familyLink';
import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {Button} from '../../../shared/components/Button';
import {Card} from '../../../shared/components/Card';
import {QueryPlaceholder} from '../../../shared/components/QueryPlaceholder';
import {Screen} from '../../../shared/components/Screen';
import {SectionLabel} from '../../../shared/components/SectionLabel';
import {StateView} from '../../../shared/components/StateView';
import {Text} from '../../../shared/components/Text';
import {useSession} from '../../../shared/hooks/useSession';
import {useAppNavigation} from '../../../shared/navigation/routes';
import {LinkCard} from '../components/LinkCard';
import {getFamilyLinksQuery, useFamilyLinks} from '../familyLinks';

const SECTIONS = {
  protected: {
    label: 'Who helps you',
    emptyState: {
      icon: 'account-heart',
      title: 'No helper yet',
      message: 'Choose someone to be told when you may need help.',
    },
    button: {label: 'Invite a helper', icon: 'account-plus'},
    routeName: 'InviteHelper',
    maxCount: MAX_HELPER_COUNT,
    limitText: `You have ${MAX_HELPER_COUNT} helpers. To add another, remove one.`,
  },
  helper: {
    label: 'Who you help',
    emptyState: {
      icon: 'hand-heart',
      title: 'Look out for a relative',
      message: 'They make an invitation on their phone, and you enter it here.',
    },
    button: {label: 'Enter an invitation', icon: 'qrcode-scan'},
    routeName: 'JoinFamily',
    maxCount: MAX_RELATIVE_COUNT,
    limitText: `You help ${MAX_RELATIVE_COUNT} people. To add another, stop helping one.`,
  },
} as const satisfies Record<FamilyRole, object>;

function RoleSection({role, links}: {role: FamilyRole; links: FamilyLink[]}): ReactElement {
  const navigation = useAppNavigation();
  const {label, emptyState, button, routeName, maxCount, limitText} = SECTIONS[role];
  const roleLinks = links.filter(link => link.role === role);
  const addButton = (
    <Button
      {...button}
      variant={role === 'protected' && links.length === 0 ? 'filled' : 'tonal'}
      onPress={() => navigation.navigate(routeName)}
    />
  );
  return (
    <>
      <SectionLabel>{label}</SectionLabel>
      {roleLinks.length === 0 ? (
        <Card>
          <StateView isCompact {...emptyState} />
          {addButton}
        </Card>
      ) : (
        <>
          {roleLinks.map(link => (
            <LinkCard key={link.id} link={link} />
          ))}
          {roleLinks.length < maxCount ? addButton : <Text variant="secondary">{limitText}</Text>}
        </>
      )}
    </>
  );
}

export function FamilyScreen(): ReactElement {
  const query = getFamilyLinksQuery(useSession());
  const {status} = useStore(query);
  const links = useFamilyLinks();
  return (
    <Screen title="Family" onRefresh={query.refresh}>
      {status === 'ready' ? (
        <>
          <RoleSection role="protected" links={links} />
          <RoleSection role="helper" links={links} />
        </>
      ) : (
        <QueryPlaceholder status={status} subject="your family" onRetry={query.refresh} />
      )}
    </Screen>
  );
}
