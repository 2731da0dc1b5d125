import { Image } from 'expo-image';
import type { ReactNode } from 'react';

export function Logo({ size = 60 }: { size?: number }): ReactNode {
  return (
    <Image
      accessibilityLabel="Tailscope"
      source={require('../../assets/icon.png')}
      style={{ width: size, height: size, borderRadius: size * 0.24 }}
    />
  );
}
