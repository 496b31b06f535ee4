import { useEffect, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

// Stands in for expo-camera, whose native view Jest cannot run.

export const PermissionStatus = { UNDETERMINED: 'undetermined' };

export const fakeCamera = { isGranted: true, isPresent: true };

export function useCameraPermissions() {
  const getPermission = () => ({ granted: fakeCamera.isGranted, canAskAgain: false });
  const [permission, setPermission] = useState(getPermission);
  const refreshPermission = async () => setPermission(getPermission());
  return [permission, refreshPermission, refreshPermission];
}

export function CameraView({ ref, onCameraReady, onMountError, ...props }) {
  useImperativeHandle(ref, () => ({ takePictureAsync: async () => ({ uri: 'file:///camera.jpg' }) }));
  useEffect(() => {
    if (fakeCamera.isPresent) onCameraReady();
    else onMountError();
  });
  return <View testID="camera" {...props} />;
}
