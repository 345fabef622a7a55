import { expect, type Locator, type Page } from '@playwright/test';

/** The first play waits for the clips to download, which takes a while on a busy machine. */
export const DOWNLOAD_MS = 90_000;

const videoOf = (page: Page): Locator => page.locator('video');

export const videoTime = (page: Page): Promise<number> =>
  videoOf(page).evaluate((video: HTMLVideoElement) => video.currentTime);

/** Waits until the video is there and its time advances. */
export async function expectPlaying(page: Page): Promise<void> {
  await videoOf(page).waitFor({ timeout: DOWNLOAD_MS });
  const before = await videoTime(page);
  await expect.poll(() => videoTime(page)).toBeGreaterThan(before + 0.3);
}

/** Drags the progress bar to this share of the workout. At 1 the workout ends. */
export async function seekTo(page: Page, share: number): Promise<void> {
  const bar = page.getByRole('slider', { name: 'Workout progress' });
  await bar.hover();
  const { x, y, width, height } = (await bar.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + width * share + (share === 1 ? 4 : 0), y + height / 2);
  await page.mouse.up();
}

/** Answers the sheet after a workout as completed, and saves. Another video than the planned one is an extra. */
export async function saveWorkout(page: Page, effort = 7): Promise<void> {
  await page.getByRole('radio', { name: 'Yes, completed' }).click();
  await page.getByRole('radio', { name: new RegExp(`^${effort}\\b`) }).click();
  const asExtra = page.getByRole('radio', { name: 'No, an extra' });
  if (await asExtra.isVisible()) await asExtra.click();
  await page.getByRole('button', { name: 'Save workout' }).click();
}

/** The paths of the media that the app has stored. */
export function storedMedia(page: Page): Promise<string[]> {
  return page.evaluate(async () => {
    if (!(await indexedDB.databases()).some(({ name }) => name === 'coach-media')) return [];
    const opening = indexedDB.open('coach-media');
    await new Promise((resolve) => opening.addEventListener('success', resolve));
    const listing = opening.result.transaction('files').objectStore('files').getAllKeys();
    await new Promise((resolve) => listing.addEventListener('success', resolve));
    opening.result.close();
    return listing.result.map(String);
  });
}

export async function waitForMedia(page: Page, paths: string[]): Promise<void> {
  const missing = async () => {
    const stored = new Set(await storedMedia(page));
    return paths.filter((path) => !stored.has(path)).length;
  };
  await expect.poll(missing, { timeout: DOWNLOAD_MS }).toBe(0);
}

/** The picture of the Player's video or, given a clip and a time, of that clip decoded by itself. */
export function pictureOf(page: Page, clip?: { src: string; currentTime: number }): Promise<string> {
  return videoOf(page).evaluate(async (playing: HTMLVideoElement, other) => {
    const video = other
      ? Object.assign(document.createElement('video'), { preload: 'auto' }, other)
      : playing;
    if (other) await new Promise((resolve) => video.addEventListener('seeked', resolve));
    const canvas = Object.assign(document.createElement('canvas'), { width: 90, height: 90 });
    const pen = canvas.getContext('2d')!;
    pen.drawImage(video, 0, 0, canvas.width, canvas.height);
    if (pen.getImageData(0, 0, 1, 1).data[3] === 0) throw new Error('The video has no picture yet');
    return canvas.toDataURL();
  }, clip);
}
