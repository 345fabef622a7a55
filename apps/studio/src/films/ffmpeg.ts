import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { z } from 'zod';

async function runTool(tool: 'ffmpeg' | 'ffprobe', args: string[]): Promise<string> {
  try {
    return (await promisify(execFile)(tool, ['-v', 'error', ...args])).stdout;
  } catch (cause) {
    const { code, stderr } = cause as { code: unknown; stderr: string };
    if (code === 'ENOENT')
      throw new Error(`Could not start ${tool}. Install ffmpeg and try again.`, { cause });
    throw new Error(`The film could not be read or converted:\n${stderr.trim().slice(-500)}`, { cause });
  }
}

const probeSchema = z.object({
  format: z.object({ duration: z.coerce.number().catch(0) }),
  streams: z.array(z.object({ color_transfer: z.string().optional() })),
});

interface Footage {
  seconds: number;
  highDynamicRange: boolean;
}

export async function probe(file: string): Promise<Footage> {
  const asked = ['-select_streams', 'V:0', '-show_entries', 'format=duration:stream=color_transfer'];
  const answer = await runTool('ffprobe', [...asked, '-of', 'json', file]);
  const { format, streams } = probeSchema.parse(JSON.parse(answer));
  if (streams.length === 0 || format.duration < 1) throw new Error(`There is no video in ${file}.`);
  return {
    seconds: format.duration,
    highDynamicRange: ['arib-std-b67', 'smpte2084'].includes(streams[0].color_transfer ?? ''),
  };
}

const SQUARE_PIXELS = 'scale=iw*sar:ih';
/** Upright or on its side, never enlarged, and with the even sides that H.264 needs. */
const WITHIN_FULL_HD =
  "scale='min(iw,if(gt(iw,ih),1920,1080))':'min(ih,if(gt(iw,ih),1080,1920))'" +
  ':force_original_aspect_ratio=decrease:force_divisible_by=2';
/** Recent phones film in HDR, which looks washed out when it is merely cut down to 8 bits. */
const TO_STANDARD_RANGE =
  'zscale=t=linear:npl=100,format=gbrpf32le,zscale=p=bt709,tonemap=hable:desat=0,zscale=t=bt709:m=bt709:r=tv';

/** Writes what a cheap phone can decode and start playing before it has the whole file. */
export async function transcode(source: string, footage: Footage, target: string): Promise<void> {
  const filters = [SQUARE_PIXELS, WITHIN_FULL_HD, ...(footage.highDynamicRange ? [TO_STANDARD_RANGE] : [])];
  const settings = [
    // Footage from a phone says where it was filmed.
    '-map 0:V:0 -map 0:a:0? -map_metadata -1 -map_chapters -1',
    `-vf ${filters.join()},setsar=1,format=yuv420p -fpsmax 30`,
    '-c:v libx264 -crf 24 -maxrate 4M -bufsize 8M -level 4.0 -g 60',
    '-c:a aac -b:a 128k -ac 2 -movflags +faststart',
  ];
  await runTool('ffmpeg', ['-i', source, ...settings.join(' ').split(' '), target]);
}

export async function takeThumbnail(film: string, atSec: number, target: string): Promise<void> {
  const settings = '-frames:v 1 -vf scale=720:720:force_original_aspect_ratio=decrease -q:v 4';
  await runTool('ffmpeg', ['-ss', String(atSec), '-i', film, ...settings.split(' '), target]);
}
