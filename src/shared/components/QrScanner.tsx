import {SECOND_MS} from '@porchlight/core/time';
import {useEffect, useRef, useState, type ReactElement} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {View} from 'react-native';
import {logFailure, runDetached} from '../../services/log';
import {useAsyncAction} from '../hooks/useAsyncAction';
import {useIsScreenActive} from '../hooks/useIsScreenActive';
import {useServices} from '../hooks/useRuntime';
import {RADIUS} from '../theme/metrics';
import {HERO_COLORS} from '../theme/palette';
import {createStylesHook} from '../theme/theme';
import {StateView} from './StateView';
import {Text} from './Text';

/** A code is reported again only after it has been out of view for this long. */
const RESCAN_DELAY_MS = 2 * SECOND_MS;

interface QrScannerProps {
  /** Called once each time a code comes into view. */
  onScan: (text: string) => void;
  instruction: string;
}

function Viewfinder({onScan, instruction}: QrScannerProps): ReactElement {
  const styles = useStyles();
  const {camera, getNowMs, haptics} = useServices();
  const isActive = useIsScreenActive();
  const [hasFailed, setHasFailed] = useState(false);
  const lastSeenTimes = useRef(new Map<string, number>());

  function handleScan(text: string): void {
    const lastSeenMs = lastSeenTimes.current.get(text) ?? -Infinity;
    lastSeenTimes.current.set(text, getNowMs());
    if (getNowMs() - lastSeenMs >= RESCAN_DELAY_MS) {
      haptics.play('selection');
      onScan(text);
    }
  }

  function handleError(error: unknown): void {
    logFailure('camera_failed', error);
    setHasFailed(true);
  }

  if (hasFailed) {
    return (
      <StateView
        icon="camera-off-outline"
        tone="warning"
        title="The camera didn’t start"
        message="Close any other app that uses the camera, then try again."
        action={{label: 'Try again', onPress: () => setHasFailed(false)}}
      />
    );
  }
  return (
    <>
      <View accessible role="img" aria-label="Camera view" style={styles.viewfinder}>
        <ErrorBoundary fallback={null} onError={handleError}>
          {isActive && <camera.QrPreview onScan={handleScan} onError={handleError} />}
        </ErrorBoundary>
        <View style={styles.target} />
      </View>
      <Text isCentered>{instruction}</Text>
    </>
  );
}

/** The camera view for QR codes, or the way to get the camera permission. Use it in a `Screen`. */
export function QrScanner(props: QrScannerProps): ReactElement {
  const {camera, appState} = useServices();
  const [permission, setPermission] = useState(() => camera.getPermission());
  const [isFirstRequestPending, setIsFirstRequestPending] = useState(permission === 'denied');

  useEffect(() => {
    if (camera.getPermission() === 'denied') {
      const request = camera.requestPermission().then(setPermission);
      runDetached(
        'camera_permission_failed',
        request.finally(() => setIsFirstRequestPending(false)),
      );
    }
    // The user can change the permission in the system's settings and come back.
    return appState.subscribe(() => setPermission(camera.getPermission()));
  }, [appState, camera]);

  const requestAccess = useAsyncAction(async () => {
    await (permission === 'blocked' ? camera.openSettings() : camera.requestPermission());
    setPermission(camera.getPermission());
  });

  if (permission === 'granted') {
    return <Viewfinder {...props} />;
  }
  return permission === 'blocked' ? (
    <StateView
      icon="camera-off-outline"
      tone="warning"
      title="The camera is turned off for Porchlight"
      message="Allow it in your phone’s settings, then come back."
      action={{label: 'Open settings', onPress: requestAccess.run}}
    />
  ) : (
    <StateView
      icon="camera-outline"
      title="Porchlight needs the camera"
      message="It only reads the QR code. No picture is saved or sent."
      action={{label: 'Allow camera', onPress: requestAccess.run, isLoading: isFirstRequestPending}}
    />
  );
}

const useStyles = createStylesHook(() => ({
  viewfinder: {
    width: '100%',
    maxWidth: 420,
    aspectRatio: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.hero,
    backgroundColor: HERO_COLORS.inactive.gradient[1],
  },
  target: {
    width: '68%',
    aspectRatio: 1,
    borderWidth: 4,
    borderRadius: RADIUS.hero,
    borderColor: HERO_COLORS.inactive.text,
  },
}));
