import { openCatalogue, type Catalogue, type CatalogueData } from '@coach/core/catalogue/catalogue';
import { isWorkout, type Workout } from '@coach/core/catalogue/video';
import { cut } from '@coach/core/cut/cut';
import { STANDARD_FIT } from '@coach/core/profile/fit';
import { shippedCatalogue } from '@coach/core/test/media';
import type { Page } from '@playwright/test';

const shipped = shippedCatalogue();

/** One workout with its moves and their easier versions, which downloads in a fraction of the time. */
export function libraryOf(workout: Workout): CatalogueData {
  const { segments } = cut(workout, shipped, { fit: STANDARD_FIT });
  const moves = new Set(segments.flatMap(({ move, easier }) => (easier ? [move, easier] : [move])));
  return { videos: [workout], moves: [...moves], rests: shipped.rests };
}

export const workoutWithId = (id: string | undefined): Workout =>
  shipped.videos.filter(isWorkout).find((video) => video.id === id)!;

/** Its clips still come from the real server. */
export async function serveLibraryOf(page: Page, workout: Workout): Promise<Catalogue> {
  const json = libraryOf(workout);
  await page.context().route('**/v1/catalogue', (route) => route.fulfill({ json }));
  return openCatalogue(json);
}
