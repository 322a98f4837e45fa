import { router } from 'expo-router';
import { useState } from 'react';

import { useServices } from '@/context/ServicesProvider';
import type { ExerciseForm } from '@/lib/exercises/exerciseForm';
import { importPhotos } from '@/lib/exercises/photoFiles';
import { getPhotoLimit } from '@/lib/pro/limits';
import type { PhotoSource } from '@/services/photos';
import { useIsPro } from '@/stores/settingsStore';
import { withdrawUndo } from '@/stores/toastStore';

import type { Editor } from '../editor/useEditor';
import { useExclusiveTask } from '../ui/useExclusiveTask';

/** A `PhotoSource` means that its permission was denied. */
export type PhotoErrorCode = PhotoSource | 'failed' | 'limit';

export interface PhotoPicking {
  isPicking: boolean;
  errorCode: PhotoErrorCode | null;
  clearError: () => void;
  addPhotos: (source: PhotoSource) => void;
}

export function usePhotoPicking({ form, draftWriter }: Editor<ExerciseForm>): PhotoPicking {
  const services = useServices();
  const isPro = useIsPro();
  const { isRunning, runTask } = useExclusiveTask();
  const [errorCode, setErrorCode] = useState<PhotoErrorCode | null>(null);

  async function pickAndImport(
    source: PhotoSource,
    maxCount: number,
  ): Promise<PhotoErrorCode | null> {
    const result = await services.photoPicker.pickPhotos(source, maxCount);
    if (result.status !== 'picked') return result.status === 'denied' ? source : null;

    const { paths, hasFailures } = await importPhotos(services, result.uris.slice(0, maxCount));
    form.setValue('photoPaths', [...form.getValues('photoPaths'), ...paths], { shouldDirty: true });
    if (hasFailures) return 'failed';
    return result.uris.length > maxCount ? 'limit' : null;
  }

  function addPhotos(source: PhotoSource): void {
    const remainingCount = getPhotoLimit(isPro) - form.getValues('photoPaths').length;
    if (remainingCount <= 0) {
      if (isPro) setErrorCode('limit');
      else router.navigate('/paywall?feature=photos');
      return;
    }
    void runTask(async () => {
      setErrorCode(null);
      withdrawUndo();
      // Android may destroy the app while the picker is open.
      await draftWriter.syncDraft();
      try {
        setErrorCode(await pickAndImport(source, remainingCount));
      } catch (error) {
        services.logError('pickPhotos', error);
        setErrorCode('failed');
      }
      await draftWriter.syncDraft();
    });
  }

  return { isPicking: isRunning, errorCode, clearError: () => setErrorCode(null), addPhotos };
}
