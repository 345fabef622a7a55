import type { Video } from '../src/catalogue/video';

export function aFilm(overrides: Partial<Video> = {}): Video {
  return {
    id: 'film',
    title: 'Garden Flow',
    description: '',
    category: 'yoga',
    level: 'beginner',
    durationSec: 900,
    equipment: [],
    tags: [],
    thumbUrl: '/media/films/film.jpg',
    streamUrl: '/media/films/film.mp4',
    ...overrides,
  };
}
