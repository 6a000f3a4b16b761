import { PermissionStatus, useCameraPermissions } from 'expo-camera';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

interface CameraAccess {
  /** Stays false until the permission prompt has closed. */
  isGranted: boolean;
  isDenied: boolean;
  isInForeground: boolean;
}

/** Asks for the camera once, and reads the permission again when the user returns from the system settings. */
export function useCameraAccess(): CameraAccess {
  const [permission, , refreshPermission] = useCameraPermissions({ request: true });
  const [appState, setAppState] = useState(() => AppState.currentState);
  const [isGranted, setIsGranted] = useState(false);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (nextState) => {
      setAppState(nextState);
      if (nextState === 'active') void refreshPermission();
    });
    return () => subscription.remove();
  }, [refreshPermission]);

  // iOS is 'inactive' under a system dialog. A running camera may continue, but a new one would assume portrait.
  const canOpenCamera = permission?.granted === true && (isGranted || appState !== 'inactive');
  if (canOpenCamera !== isGranted) setIsGranted(canOpenCamera);

  return {
    isGranted,
    isDenied: permission?.status === PermissionStatus.DENIED,
    isInForeground: appState !== 'background',
  };
}
