import type {ComponentType} from 'react';

/** `denied` can still be requested; `blocked` changes only in the system's settings. */
export type CameraPermission = 'granted' | 'denied' | 'blocked';

export interface QrPreviewProps {
  /** Called for every frame that shows a QR code, so one text arrives many times. */
  onScan: (text: string) => void;
  onError: (error: Error) => void;
}

export interface Camera {
  getPermission(): CameraPermission;
  requestPermission(): Promise<CameraPermission>;
  openSettings(): Promise<void>;
  /** Fills its parent with the rear camera's image while mounted. Throws if there is no camera. */
  QrPreview: ComponentType<QrPreviewProps>;
}
