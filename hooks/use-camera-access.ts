import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { AppState } from 'react-native';

interface CameraAccess {
  status: 'PENDING' | 'GRANTED' | 'DENIED';
  /** Null once the system no longer shows its prompt. */
  requestAgain: (() => void) | null;
}

/** Asks for the camera permission on mount, and reads it again after a visit to the phone's settings. */
export function useCameraAccess(): CameraAccess {
  const [permission, requestPermission, refreshPermission] = useCameraPermissions({ request: true });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refreshPermission();
    });
    return () => subscription.remove();
  }, [refreshPermission]);

  if (!permission) return { status: 'PENDING', requestAgain: null };
  return {
    status: permission.granted ? 'GRANTED' : 'DENIED',
    requestAgain: permission.canAskAgain ? () => void requestPermission() : null,
  };
}
