import * as files from './font-files';

/** In a browser a font's module is its address. expo-font would poll for each one's arrival. */
export function loadFonts(): Promise<unknown> {
  const faces = Object.entries(files).map(([family, url]) => new FontFace(family, `url("${url}")`));
  for (const face of faces) document.fonts.add(face);
  return Promise.all(faces.map((face) => face.load()));
}
