import {useEffect} from 'react';
import {createStore, useStore, type StoreApi} from 'zustand';
import type {Camera, CameraPermission, QrPreviewProps} from '../../src/native/camera';

interface CameraControls {
  permission: CameraPermission;
  /** How the user answers the permission prompt. */
  promptResult: CameraPermission;
  isBroken: boolean;
}

export interface CameraStandIn extends Camera {
  controls: StoreApi<CameraControls>;
  /** Holds a QR code with `text` in front of the camera. */
  showQrCode(text: string): void;
}

/** A real camera reports a code once for each frame in which it is visible. */
const FRAME_COUNT = 3;

export function createCameraStandIn(): CameraStandIn {
  const controls = createStore<CameraControls>(() => ({
    permission: 'denied',
    promptResult: 'granted',
    isBroken: false,
  }));
  const listeners = new Set<QrPreviewProps['onScan']>();

  function QrPreview({onScan, onError}: QrPreviewProps): null {
    const isBroken = useStore(controls, state => state.isBroken);
    useEffect(() => {
      if (isBroken) {
        onError(new Error('The camera is in use by another app'));
      }
      listeners.add(onScan);
      return () => void listeners.delete(onScan);
    }, [isBroken, onError, onScan]);
    return null;
  }

  return {
    controls,
    QrPreview,
    showQrCode(text) {
      for (let frameIndex = 0; frameIndex < FRAME_COUNT; frameIndex++) {
        [...listeners].forEach(listener => listener(text));
      }
    },
    getPermission: () => controls.getState().permission,
    requestPermission() {
      controls.setState(state =>
        state.permission === 'denied' ? {permission: state.promptResult} : state,
      );
      return Promise.resolve(controls.getState().permission);
    },
    openSettings: () => Promise.resolve(controls.setState({permission: 'granted'})),
  };
}
