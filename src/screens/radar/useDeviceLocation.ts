import { useQuery } from '@tanstack/react-query';
import {
  Accuracy,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
} from 'expo-location';
import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/core/services';
import type { Position } from '@/core/traffic/geometry';

const FIRST_POSITION_TIMEOUT_MS = 15_000;
/** After a longer pause the device can be miles from its last position. */
const MAX_PAUSE_MS = 5 * 60_000;
const watchOptions = {
  accuracy: Accuracy.High,
  distanceInterval: 25,
  // Android's dialog backgrounds the app, which would restart the watch and reopen the dialog.
  mayShowUserSettingsDialog: false,
};

export type DeviceLocation = {
  status: 'locating' | 'denied' | 'unavailable' | 'located';
  position: Position | null;
  /**
   * Asks for the permission, or opens the system settings if it can no longer be asked for.
   * Resolves to whether it is granted.
   */
  requestAccess: () => Promise<boolean>;
};

function usePosition(isEnabled: boolean): { position: Position | null; hasFailed: boolean } {
  const [position, setPosition] = useState<Position | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const pausedAtMsRef = useRef(0);
  useEffect(() => {
    if (!isEnabled) return;
    if (Date.now() - pausedAtMsRef.current > MAX_PAUSE_MS) setPosition(null);
    const reportFailure = (): void => setHasFailed(true);
    const timer = setTimeout(reportFailure, FIRST_POSITION_TIMEOUT_MS);
    const pendingSubscription = watchPositionAsync(
      watchOptions,
      ({ coords }) => {
        clearTimeout(timer);
        setHasFailed(false);
        setPosition({ lat: coords.latitude, lon: coords.longitude });
      },
      reportFailure,
    ).catch(reportFailure);
    return () => {
      pausedAtMsRef.current = Date.now();
      clearTimeout(timer);
      void pendingSubscription.then((subscription) => subscription?.remove());
    };
  }, [isEnabled]);
  return { position, hasFailed };
}

/** Follows the device's position while `isEnabled`. Never prompts by itself. */
export function useDeviceLocation(isEnabled: boolean): DeviceLocation {
  const { openSettings } = useServices();
  // A stale query is read again in the foreground, which detects a change in the system settings.
  const permission = useQuery({
    queryKey: ['locationPermission'],
    queryFn: () => getForegroundPermissionsAsync(),
    networkMode: 'always',
    staleTime: 0,
  });
  const isGranted = permission.data?.granted === true;
  const { position, hasFailed } = usePosition(isEnabled && isGranted);

  async function requestAccess(): Promise<boolean> {
    if (isGranted) return true;
    const canAsk = permission.data?.canAskAgain !== false;
    await (canAsk ? requestForegroundPermissionsAsync() : openSettings());
    const { data } = await permission.refetch();
    return data?.granted === true;
  }

  function getStatus(): DeviceLocation['status'] {
    if (!isGranted) return permission.isPending ? 'locating' : 'denied';
    if (hasFailed) return 'unavailable';
    return position ? 'located' : 'locating';
  }

  const status = getStatus();
  return { status, position: status === 'located' ? position : null, requestAccess };
}
