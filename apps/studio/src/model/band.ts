/** A flat resistance band, swept afresh along its route in every pose. It narrows as it stretches. */
import type { Vector3 } from 'three';
import { lerp, smoothstep } from '../math';
import { REST, type Skeleton } from '../skeleton';
import { bandPoints, type BandPoint } from './band-route';
import type { BandRoute } from './kit';
import type { Mesh, PosedMesh } from './mesh';
import { PALETTE } from './palette';

const RINGS_PER_SPAN = 16;
const RING = Array.from({ length: 10 }, (_, i) => [Math.cos((i * Math.PI) / 5), Math.sin((i * Math.PI) / 5)]);
const HALF_THICKNESS = 0.0055;
const HALF_WIDTH = { slack: 0.028, gathered: 0.009 };
/** A free span longer than this is under tension. */
const SLACK_SPAN = 0.3;

interface Ring {
  centre: Vector3;
  across: Vector3;
  halfWidth: number;
}

function ringBetween(from: BandPoint, to: BandPoint, t: number, stretched: number): Ring {
  const span = from.position.distanceTo(to.position);
  const fromFist = Math.min(from.gathered ? t * span : 1, to.gathered ? (1 - t) * span : 1);
  return {
    centre: from.position.clone().lerp(to.position, t),
    across: from.across.clone().lerp(to.across, t),
    halfWidth: lerp(HALF_WIDTH.gathered, stretched, smoothstep(0.02, 0.14, fromFist)),
  };
}

function ringsAlong(points: BandPoint[]): Ring[] {
  const spans = points.length - 1;
  const longest = Math.max(
    ...points.slice(1).map((point, n) => point.position.distanceTo(points[n].position)),
  );
  const halfWidth = HALF_WIDTH.slack * Math.sqrt(Math.min(SLACK_SPAN / longest, 1));
  return Array.from({ length: spans * RINGS_PER_SPAN + 1 }, (_, n) => {
    const span = Math.min(Math.floor(n / RINGS_PER_SPAN), spans - 1);
    return ringBetween(points[span], points[span + 1], n / RINGS_PER_SPAN - span, halfWidth);
  });
}

function sweep(rings: Ring[]): Pick<PosedMesh, 'positions' | 'normals'> {
  const positions = new Float32Array(rings.length * RING.length * 3);
  const normals = new Float32Array(positions.length);
  rings.forEach((ring, n) => {
    const along = (rings[n + 1] ?? ring).centre.clone().sub((rings[n - 1] ?? ring).centre);
    const face = along.clone().cross(ring.across).normalize();
    const edge = face.clone().cross(along).normalize();
    const mixed = (ofEdge: number, ofFace: number) =>
      edge.clone().multiplyScalar(ofEdge).addScaledVector(face, ofFace);
    RING.forEach(([cos, sin], i) => {
      const offset = (n * RING.length + i) * 3;
      const fromCentre = mixed(cos * ring.halfWidth, sin * HALF_THICKNESS);
      const normal = mixed(cos * HALF_THICKNESS, sin * ring.halfWidth);
      fromCentre.add(ring.centre).toArray(positions, offset);
      normal.normalize().toArray(normals, offset);
    });
  });
  return { positions, normals };
}

function tubeTriangles(ringCount: number): Uint32Array {
  const triangles: number[] = [];
  for (let first = 0; first < (ringCount - 1) * RING.length; first += RING.length)
    for (let i = 0; i < RING.length; i++) {
      const [a, b] = [first + i, first + ((i + 1) % RING.length)];
      triangles.push(a, b, b + RING.length, a, b + RING.length, a + RING.length);
    }
  return Uint32Array.from(triangles);
}

export function band(route: BandRoute): (skeleton: Skeleton) => PosedMesh {
  const ringsIn = (skeleton: Skeleton) => ringsAlong(bandPoints(route, skeleton));
  const atRest = ringsIn(REST);
  const mesh: Mesh = {
    ...sweep(atRest),
    triangles: tubeTriangles(atRest.length),
    openness: new Float32Array(atRest.length * RING.length).fill(1),
    paint: () => () => PALETTE.band,
    gloss: 0.08,
  };
  return (skeleton) => ({ mesh, ...sweep(ringsIn(skeleton)) });
}
