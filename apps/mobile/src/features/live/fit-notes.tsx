import { isWorkout, type Video } from '@coach/core/catalogue/video';
import { suitabilityOf } from '@coach/core/cut/suitability';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useCatalogue } from '@/media/catalogue';
import { OverCapsNote } from '@/planning/caps-note';
import { useRecords } from '@/store/use-records';
import { Note } from '@/ui/note';

/** Where the video may not suit her. A guest never saw its page, which is where she would have been told. */
export function FitNotes({ video }: { video: Video }): ReactNode {
  const { moveById } = useCatalogue();
  const fit = useRecords((records) => records.fit);
  const isUnsuitedFilm = !isWorkout(video) && suitabilityOf(video, moveById, fit).limits.length > 0;
  return (
    <>
      <OverCapsNote video={video} />
      {isUnsuitedFilm && (
        <Note icon={TriangleAlert}>
          This one is filmed, so I can’t swap its moves for you. Sit out any that don’t suit you. Only you see
          this.
        </Note>
      )}
    </>
  );
}
