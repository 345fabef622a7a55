/** The wall as the camera sees it. It is painted behind everything else, so it can never hide her. */
import { Box3, Ray, type Vector3 } from 'three';
import { vec } from '../math';
import type { WallPlace } from '../model/kit';
import { mix, PALETTE as P, type Colour } from '../model/palette';
import { WALL, wallFrame } from '../model/wall';
import { localTo, pointOn } from '../skeleton';
import { project, rayThrough, type Camera } from './camera';

const { halfWidth, halfHeight, thickness } = WALL;
const SLAB = new Box3(vec(-halfWidth, -thickness, -halfHeight), vec(halfWidth, 0, halfHeight));
const SKIRTING = { height: 0.11, line: 0.006 };
const SAMPLES = [
  [0.125, 0.625],
  [0.375, 0.125],
  [0.625, 0.875],
  [0.875, 0.375],
];

interface WallPixel {
  colour: Colour;
  /** The point seen, in the wall's own axes, when it is on the face that takes her shadow. */
  onFace?: Vector3;
}

export function wallCorners(place: WallPlace): Float32Array {
  const frame = wallFrame(place);
  const corners = [-halfWidth, halfWidth].flatMap((x) =>
    [-thickness, 0].flatMap((y) => [-halfHeight, halfHeight].map((z) => pointOn(frame, [x, y, z]))),
  );
  return Float32Array.from(corners.flatMap((corner) => corner.toArray()));
}

const isOnFace = (point: Vector3) => point.y > -1e-6;

function paintWall(point: Vector3): Colour {
  const height = halfHeight - point.z;
  const onLine = height < SKIRTING.line || Math.abs(height - SKIRTING.height) < SKIRTING.line / 2;
  if (onLine) return P.wallEdge;
  return mix(height < SKIRTING.height ? P.skirting : P.wall, P.wallEdge, isOnFace(point) ? 0 : 0.55);
}

/** Paints the wall over a pixel's colour, or gives nothing where the wall does not reach. */
export function wallPainter(
  camera: Camera,
  place: WallPlace,
): (column: number, row: number, behind: Colour) => WallPixel | undefined {
  const frame = wallFrame(place);
  const toWall = frame.rotation.clone().invert();
  const ray = new Ray(localTo(frame, camera.eye));
  const { min, max } = new Box3().setFromArray(project(camera, wallCorners(place)));
  return (column, row, behind) => {
    if (column < min.x - 1 || column > max.x || row < min.y - 1 || row > max.y) return undefined;
    const point = vec();
    let [colour, hits] = [behind, 0];
    SAMPLES.forEach(([dx, dy], n) => {
      rayThrough(camera, column + dx, row + dy, ray.direction).applyQuaternion(toWall);
      const hit = ray.intersectBox(SLAB, point);
      colour = mix(colour, hit ? paintWall(hit) : behind, 1 / (n + 1));
      if (hit) hits++;
    });
    return hits ? { colour, onFace: isOnFace(point) ? point : undefined } : undefined;
  };
}
