import { useIsFocused } from '@react-navigation/native';
import { useCameraPermissions } from 'expo-camera';
import { useEffect, useState, type ReactNode } from 'react';

import { useIsForeground } from '@/core/deviceState';
import { useServices } from '@/core/services';
import { TextButton } from '@/ui/Button';

import { CameraNotice } from './CameraNotice';
import { ScanBackdrop } from './ScanBackdrop';
import type { ScanPhoto } from './useScanPhoto';
import { Viewfinder } from './Viewfinder';

type PhotoCaptureProps = { photo: ScanPhoto; onManualEntry: () => void };

/** Shows the camera, or the reason why it cannot be used. */
export function PhotoCapture({ photo, onManualEntry }: PhotoCaptureProps): ReactNode {
  const { openSettings } = useServices();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const [permission, requestPermission, refreshPermission] = useCameraPermissions({ get: false });
  const [hasCameraFailed, setHasCameraFailed] = useState(false);

  // The permission can change in the system settings while the app is in the background.
  useEffect(() => {
    if (isForeground) void refreshPermission();
  }, [isForeground, refreshPermission]);

  if (!permission) return <ScanBackdrop />;
  if (permission.status === 'undetermined') {
    return <CameraNotice reason="undetermined" photo={photo} onResolve={requestPermission} />;
  }
  if (!permission.granted) {
    return (
      <CameraNotice reason="denied" photo={photo} onResolve={openSettings}>
        {/* Android's "Ask every time" setting is reported as denied. */}
        {permission.canAskAgain && <TextButton label="Ask me again" onPress={requestPermission} />}
      </CameraNotice>
    );
  }
  if (hasCameraFailed) {
    return (
      <CameraNotice reason="failed" photo={photo} onResolve={() => setHasCameraFailed(false)} />
    );
  }
  // Unmounting the viewfinder releases the camera and switches the torch off.
  if (!isFocused || !isForeground) return <ScanBackdrop />;
  return (
    <Viewfinder
      photo={photo}
      onManualEntry={onManualEntry}
      onCameraError={() => setHasCameraFailed(true)}
    />
  );
}
