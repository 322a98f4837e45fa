import { useEffect } from 'react';

import { useServices } from '@/context/ServicesProvider';
import { deleteUnreferencedPhotos } from '@/lib/exercises/photoFiles';

/** Finishes the file operations that a termination interrupted. The next launch retries failures. */
export function useLaunchCleanup(): void {
  const services = useServices();

  useEffect(() => {
    const tasks = [
      services.documents.deleteTemporaryFiles(),
      services.photoStorage.clearCache(),
      deleteUnreferencedPhotos(services),
    ];
    for (const task of tasks) task.catch((error) => services.logError('launchCleanup', error));
  }, [services]);
}
