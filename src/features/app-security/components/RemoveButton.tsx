import type {AppFinding} from '@porchlight/core/schemas/appFinding';
import {useState, type ReactElement} from 'react';
import {Button} from '../../../shared/components/Button';
import {Dialog} from '../../../shared/components/Dialog';
import {Steps} from '../../../shared/components/Steps';
import {useAsyncAction} from '../../../shared/hooks/useAsyncAction';
import {useServices} from '../../../shared/hooks/useRuntime';

/** Uninstalls, or first guides through the settings when Android would refuse the uninstall. */
export function RemoveButton({finding}: {finding: AppFinding}): ReactElement {
  const {appInventory} = useServices();
  const [isGuideVisible, setIsGuideVisible] = useState(false);
  const {app_name: name, is_system: isSystem, is_device_admin: isDeviceAdmin} = finding;
  const label = isSystem ? 'Turn off' : 'Uninstall';
  const uninstall = useAsyncAction(() => appInventory.requestUninstall(finding.package));
  const openSettings = useAsyncAction(async () => {
    await (isSystem
      ? appInventory.openAppSettings(finding.package)
      : appInventory.openDeviceAdminSettings());
    setIsGuideVisible(false);
  });
  const guide = isSystem
    ? {
        title: 'This app came with your phone',
        message: 'It cannot be uninstalled, but you can turn it off.',
        steps: ['Open the settings.', 'Tap “Disable”.', 'If you cannot, ask your phone’s maker.'],
      }
    : {
        title: 'One step first',
        message: 'This app is a “device admin”, so your phone will not remove it yet.',
        steps: [
          'Open the settings and find “Device admin apps”.',
          `Tap ${name}, then “Deactivate”.`,
          'Come back here and tap Uninstall again.',
        ],
      };

  return (
    <>
      <Button
        label={label}
        accessibilityLabel={`${label} ${name}`}
        icon={isSystem ? 'cancel' : 'delete'}
        variant={finding.trust ? 'tonal' : 'filled'}
        tone={finding.risk === 'high' ? 'danger' : 'primary'}
        onPress={isSystem || isDeviceAdmin ? () => setIsGuideVisible(true) : uninstall.run}
      />
      <Dialog
        isVisible={isGuideVisible}
        icon="cog"
        title={guide.title}
        message={guide.message}
        actions={[{label: 'Open settings', onPress: openSettings.run}]}
        onDismiss={() => setIsGuideVisible(false)}>
        <Steps steps={guide.steps} />
      </Dialog>
    </>
  );
}
