import { useLocalSearchParams } from 'expo-router';

/** A flag is present or absent. */
type VideoQuery = { day?: string; easier?: '1'; shorter?: '1'; resume?: '1' };

/**
 * The address of a screen about one video. The id goes after the #, which a browser keeps to itself when it
 * reloads: a workout's name can tell the server that she is pregnant.
 */
export function videoRoute(
  screen: '/video' | '/player' | '/live' | '/live/host',
  videoId: string,
  query: VideoQuery = {},
): string {
  const search = new URLSearchParams(
    Object.entries(query).filter(([, value]) => value !== undefined),
  ).toString();
  return `${screen}${search && `?${search}`}#${encodeURIComponent(videoId)}`;
}

export function useVideoRoute(): VideoQuery & { videoId: string } {
  const { '#': videoId = '', ...query } = useLocalSearchParams<VideoQuery & { '#'?: string }>();
  return { ...query, videoId };
}
