/** Reads a clip back with an independent library, and refuses any that a phone could not join. */
import { FPS } from '@coach/core/catalogue/move';
import { BufferSource, EncodedPacketSink, Input, MP4, type EncodedPacket } from 'mediabunny';
import { CLIP_SIDE } from './format';

interface ClipFacts {
  frames: number;
  /** The decoder's settings (SPS and PPS) in hex. A joined video has room for only one set. */
  parameterSets: string;
}

export async function inspectClip(file: Buffer): Promise<ClipFacts> {
  const [track, ...others] = await new Input({ formats: [MP4], source: new BufferSource(file) }).getTracks();
  if (!track?.isVideoTrack() || others.length > 0) throw new Error('A clip must hold one video track.');
  const config = await track.getDecoderConfig();
  if (!config?.codec.startsWith('avc1') || !(config.description instanceof Uint8Array)) {
    throw new Error('A clip must be H.264.');
  }
  const packets: EncodedPacket[] = [];
  for await (const packet of new EncodedPacketSink(track).packets()) packets.push(packet);
  const samples = Buffer.concat(packets.map((packet) => packet.data));
  const start = file.length - samples.length;

  const rules: Record<string, boolean> = {
    [`be ${CLIP_SIDE} pixels square`]: config.codedWidth === CLIP_SIDE && config.codedHeight === CLIP_SIDE,
    'start with its only key frame': packets.every(({ type }, i) => (type === 'key') === (i === 0)),
    [`show ${FPS} frames a second in order`]: packets.every(
      ({ timestamp }, i) => Math.abs(timestamp * FPS - i) < 0.01,
    ),
    'end with one mdat box of nothing but its frames':
      file.toString('latin1', start - 4, start) === 'mdat' && file.subarray(start).equals(samples),
  };
  const broken = Object.keys(rules).filter((rule) => !rules[rule]);
  if (broken.length > 0) throw new Error(`A clip must ${broken.join(' and ')}.`);
  return { frames: packets.length, parameterSets: Buffer.from(config.description).toString('hex') };
}
