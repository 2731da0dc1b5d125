import { createPermissionHook } from 'expo';
import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

/** The native calls behind this module, which replaces expo-camera. */
export const mockCamera = {
  getPermission: jest.fn(),
  requestPermission: jest.fn(),
  takePictureAsync: jest.fn(),
};

export const useCameraPermissions = createPermissionHook({
  getMethod: mockCamera.getPermission,
  requestMethod: mockCamera.requestPermission,
});

export function CameraView({ ref, onCameraReady, ...props }) {
  useImperativeHandle(ref, () => mockCamera);
  useEffect(() => onCameraReady(), [onCameraReady]);
  return <View testID="camera" {...props} />;
}
