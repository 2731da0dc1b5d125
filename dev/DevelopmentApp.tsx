import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Platform, View, type GestureResponderEvent } from 'react-native';

import { App } from '../App';
import { DeveloperMenu } from './DeveloperMenu';
import type { DevelopmentServices } from './services';

const HOLD_DURATION_MS = 1500;

/** The app with the developer menu, which opens on a two-finger hold, or on F2 in a browser. */
export function DevelopmentApp({ services }: { services: DevelopmentServices }): ReactNode {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [mountCount, setMountCount] = useState(0);
  const holdTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => {
    if (Platform.OS !== 'web') return;
    function handleKeyDown(event: KeyboardEvent): void {
      if (event.key === 'F2') setIsMenuOpen(true);
    }
    // In the capture phase, because a focused text input stops the event's propagation.
    window.addEventListener('keydown', handleKeyDown, true);
    return () => window.removeEventListener('keydown', handleKeyDown, true);
  }, []);

  function cancelHold(): void {
    clearTimeout(holdTimerRef.current);
  }

  function startHold({ nativeEvent }: GestureResponderEvent): void {
    cancelHold();
    if (nativeEvent.touches.length !== 2) return;
    holdTimerRef.current = setTimeout(() => setIsMenuOpen(true), HOLD_DURATION_MS);
  }

  return (
    <View
      style={{ flex: 1 }}
      onTouchStart={startHold}
      onTouchEnd={cancelHold}
      onTouchCancel={cancelHold}
    >
      <App key={mountCount} services={services} />
      {isMenuOpen && (
        <DeveloperMenu
          services={services}
          onClose={() => setIsMenuOpen(false)}
          onSessionStored={() => setMountCount(mountCount + 1)}
        />
      )}
    </View>
  );
}
