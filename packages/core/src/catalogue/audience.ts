import type { Video } from './video';

const AUDIENCES = [
  { limit: 'pregnant', words: /pregnan|prenatal|antenatal/i },
  { limit: 'postpartum', words: /after.birth|postnatal|postpartum/i },
] as const;

export type Audience = (typeof AUDIENCES)[number]['limit'];

/** The women for whom a video's title or tags say that it is made. Most are made for anyone, and name none. */
export function audiencesOf({ title, tags }: Video): Audience[] {
  const text = [title, ...tags].join('\n');
  return AUDIENCES.filter(({ words }) => words.test(text)).map(({ limit }) => limit);
}
