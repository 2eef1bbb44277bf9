import {useEffect, useState, type ReactElement} from 'react';
import {Image, StyleSheet} from 'react-native';
import {runDetached} from '../../../services/log';
import {IconWell} from '../../../shared/components/IconWell';
import {useServices} from '../../../shared/hooks/useRuntime';
import {MIN_TARGET_SIZE} from '../../../shared/theme/metrics';

export function AppIcon({packageName}: {packageName: string}): ReactElement {
  const {appInventory} = useServices();
  // Kept by package name, because a virtualized list reuses the component for other apps.
  const [uris, setUris] = useState<Partial<Record<string, string>>>({});
  useEffect(() => {
    runDetached(
      'app_icon_read_failed',
      appInventory.readIconUri(packageName).then(uri => setUris({[packageName]: uri})),
    );
  }, [appInventory, packageName]);

  const uri = uris[packageName];
  return uri ? (
    <Image aria-hidden source={{uri}} style={styles.icon} />
  ) : (
    <IconWell icon="android" tone="neutral" />
  );
}

const styles = StyleSheet.create({icon: {width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE}});
