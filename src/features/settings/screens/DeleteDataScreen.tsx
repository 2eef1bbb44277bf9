import {useState, type ReactElement} from 'react';
import {Button} from '../../../shared/components/Button';
import {Notice} from '../../../shared/components/Notice';
import {Screen} from '../../../shared/components/Screen';
import {DeleteDataDialog} from '../components/DeleteDataDialog';
import {ExportButton} from '../components/ExportButton';
import {LineSection, type LineSectionProps} from '../../../shared/components/LineSection';

const CONSEQUENCES: LineSectionProps[] = [
  {
    label: 'What happens',
    tone: 'danger',
    lines: [
      {
        icon: 'at',
        text: 'Your aliases stop forwarding for good. Tell anyone who uses one.',
      },
      {
        icon: 'shield-off-outline',
        text: 'All your phones are signed out, and no longer protected.',
      },
      {icon: 'account-off', text: 'Family sharing stops, and we tell your family.'},
      {icon: 'database-remove-outline', text: 'We erase your data within 30 days.'},
    ],
  },
  {
    label: 'What stays',
    tone: 'success',
    lines: [{icon: 'key-outline', text: 'Your codes stay on this phone and keep working.'}],
  },
];

export function DeleteDataScreen(): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Screen title="Delete my data">
      <Notice
        tone="warning"
        icon="phone-cancel"
        title="Did someone tell you to do this?"
        message="Hang up. Scammers ask people to switch off their protection."
      />
      {CONSEQUENCES.map(section => (
        <LineSection key={section.label} {...section} />
      ))}
      <ExportButton />
      <Button
        tone="danger"
        icon="trash-can-outline"
        label="Delete my data"
        onPress={() => setIsConfirming(true)}
      />
      <DeleteDataDialog isVisible={isConfirming} onDismiss={() => setIsConfirming(false)} />
    </Screen>
  );
}
