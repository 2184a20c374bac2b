import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';

import { useInFront } from '@/hooks/use-in-front';

/** `blocked` is denied for good: only the system settings can change it. */
type CameraAccess = 'asking' | 'granted' | 'denied' | 'blocked';

/** Asks for the camera when the scanner opens, and looks again on each return from Settings. */
export function useCameraAccess(): [access: CameraAccess, askAgain: () => void] {
  const [permission, ask, check] = useCameraPermissions({ request: true });
  const answered = permission !== null;
  const inFront = useInFront();

  useEffect(() => {
    if (inFront && answered) void check();
  }, [inFront, answered, check]);

  if (!permission) return ['asking', ask];
  if (permission.granted) return ['granted', ask];
  return [permission.canAskAgain ? 'denied' : 'blocked', ask];
}
