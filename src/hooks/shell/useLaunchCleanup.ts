import { useEffect } from 'react';

import { useServices } from '@/context/ServicesProvider';
import { deleteUnreferencedPhotos, recoverPendingPhotos } from '@/lib/exercises/photoFiles';
import { getPhotoLimit } from '@/lib/pro/limits';
import { useSettingsStore } from '@/stores/settingsStore';

/** Finishes the file operations that a termination interrupted. The next launch retries failures. */
export function useLaunchCleanup(): void {
  const services = useServices();

  useEffect(() => {
    const photoLimit = getPhotoLimit(useSettingsStore.getState().proUnlocked);
    void Promise.allSettled([
      services.documents.deleteTemporaryFiles(),
      recoverPendingPhotos(services, photoLimit).then(() => deleteUnreferencedPhotos(services)),
    ]);
  }, [services]);
}
