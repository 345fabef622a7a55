import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { FPS } from '@coach/core/catalogue/move';

/** Feeds square RGB pictures to ffmpeg, drawing each only when ffmpeg is ready for it. */
export async function encodePictures(
  pictures: Iterable<Uint8Array>,
  side: number,
  outputArgs: string[],
): Promise<void> {
  const input = `-v error -y -f rawvideo -pix_fmt rgb24 -s ${side}x${side} -r ${FPS} -i -`.split(' ');
  const ffmpeg = spawn('ffmpeg', [...input, ...outputArgs], { stdio: ['pipe', 'inherit', 'inherit'] });
  await once(ffmpeg, 'spawn').catch((cause: unknown) => {
    throw new Error('Could not start ffmpeg. Install it and try again.', { cause });
  });
  const closed = once(ffmpeg, 'close');
  // A broken pipe means that ffmpeg gave up, which its own message and exit code tell better.
  ffmpeg.stdin.on('error', () => undefined);
  try {
    for (const picture of pictures) {
      const failure = await new Promise((resolve) => ffmpeg.stdin.write(picture, resolve));
      if (failure) break;
    }
  } finally {
    ffmpeg.stdin.end();
    await closed;
  }
  if (ffmpeg.exitCode !== 0) throw new Error(`ffmpeg could not write ${outputArgs.at(-1)}.`);
}
