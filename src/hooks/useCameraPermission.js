import { useEffect, useState } from 'react';

import { useAdapters } from '../context/ServicesProvider';

const ensurePermission = async camera => {
  const status = await camera.getPermissionStatus();
  return status === 'undetermined'
    ? camera.requestPermission()
    : status === 'granted';
};

/** Asks for camera access on mount. Gives 'pending', 'granted' or 'denied'. */
export const useCameraPermission = () => {
  const { appState, camera } = useAdapters();
  const [permission, setPermission] = useState('pending');

  useEffect(() => {
    // Android reports 'undetermined' after a first refusal, so the request's result decides.
    ensurePermission(camera).then(
      isGranted => setPermission(isGranted ? 'granted' : 'denied'),
      () => setPermission('denied'),
    );

    // The user can grant access in Settings and return.
    return appState.subscribe(async isForeground => {
      if (isForeground && (await camera.getPermissionStatus()) === 'granted') {
        setPermission('granted');
      }
    });
  }, [appState, camera]);

  return permission;
};
