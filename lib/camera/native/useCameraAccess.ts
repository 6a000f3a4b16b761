import { PermissionStatus, useCameraPermissions } from 'expo-camera';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

interface CameraAccess {
  isGranted: boolean;
  isDenied: boolean;
  isInForeground: boolean;
}

/** Asks for the camera once, and reads the permission again when the user returns from the system settings. */
export function useCameraAccess(): CameraAccess {
  const [permission, , refreshPermission] = useCameraPermissions({ request: true });
  const [isInForeground, setIsInForeground] = useState(AppState.currentState !== 'background');

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      // iOS is 'inactive' under a system dialog, where the camera may keep running.
      setIsInForeground(appState !== 'background');
      if (appState === 'active') void refreshPermission();
    });
    return () => subscription.remove();
  }, [refreshPermission]);

  return {
    isGranted: permission?.granted === true,
    isDenied: permission?.status === PermissionStatus.DENIED,
    isInForeground,
  };
}
