import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '@/services/services';
import { downloadStore } from './downloads';

/** The address of a file on the device, or null until it is there. Showing a file never fetches it. */
export function useFileUri(path: string): string | null {
  const { mediaFiles } = useServices();
  const isHeld = useStore(downloadStore, ({ held }) => held.has(path));
  const [found, setFound] = useState<{ path: string; uri: string } | null>(null);

  useEffect(() => {
    if (!isHeld) return;
    let isCurrent = true;
    mediaFiles.uriOf(path).then(
      (uri) => isCurrent && setFound({ path, uri }),
      () => isCurrent && setFound(null),
    );
    return () => {
      isCurrent = false;
    };
  }, [mediaFiles, path, isHeld]);

  return isHeld && found?.path === path ? found.uri : null;
}
