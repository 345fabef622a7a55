/** Every clip is encoded alike, so that a phone can join any of them without decoding. */
export const CLIP_SIDE = 1080;
const STILL_SIDE = 600;

/** Raise this after changing how the coach, her props or the studio look, and every move is rendered again. */
export const LOOK_VERSION = 1;

const words = (text: string): string[] => text.trim().split(/\s+/);

export const TO_VIDEO_COLOUR =
  'scale=out_color_matrix=bt709:out_range=tv:flags=area+accurate_rnd,format=yuv420p';

/** Tagged with the sRGB curve: under the usual BT.709 tag, Apple's players lighten the stage against the page. */
const COLOUR_TAGS = '-color_range tv -colorspace bt709 -color_primaries bt709 -color_trc iec61966-2-1';

/** One key frame and no B-frames, so a clip can be cut short on any frame. Cheap Android decoders need level 4.0. */
const H264 = `-c:v libx264 -preset slow -tune animation -crf 30 -bf 0 -refs 3 -level 4.0 -threads 1
  -x264-params keyint=infinite:scenecut=0:stitchable=1`;

/** Drops the encoder's signature, which every repetition would repeat, and the one header box that varies. */
const PLAIN_MP4 = '-bsf:v filter_units=remove_types=6 -write_btrt 0 -fflags +bitexact -movflags +faststart';

export const CLIP_FLAGS = words(`${COLOUR_TAGS} ${H264} ${PLAIN_MP4}`);

export const STILL_FLAGS = words(`
  -vf scale=${STILL_SIDE}:${STILL_SIDE}:flags=lanczos+accurate_rnd+full_chroma_int+full_chroma_inp,format=bgra
  -c:v libwebp -quality 85 -compression_level 6`);
