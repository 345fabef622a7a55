/** Where her skin meets the floor, the wall and the chair in one pose. */
import type { Vec } from '../math';
import { chair, chairFrame, SEAT } from '../model/chair';
import { proxyMeshes, type SkinnedMesh } from '../model/figure';
import type { Kit } from '../model/kit';
import { onceEach } from '../model/once-each';
import { placed, roundedBox, type Field } from '../model/sdf';
import { skin } from '../model/skinning';
import { WALL, wallFrame } from '../model/wall';
import { BONES, type BoneName, type Skeleton } from '../skeleton';

export type SupportName = 'floor' | 'wall' | 'chair';

/** Skin this close to a support rests on it. */
export const TOUCHING = 0.015;
const FAR = 1;

/** How near one part of her comes to one support; negative where she sinks in. */
export interface Gap {
  support: SupportName;
  part: string;
  metres: number;
}

export interface Touch {
  gaps: Gap[];
  contacts: Vec[];
}

const partOf = (bone: BoneName) =>
  bone
    .replace(/^(wrist|finger\d|thumb\d)/, 'hand')
    .replace(/^toes/, 'foot')
    .replace(/^(pelvis|hip.|lumbar|waist|chest|clavicle.|shoulder.)$/, 'trunk');
const PARTS = [...new Set(BONES.map(partOf))];

const vertexParts = onceEach(({ firstWeight, weights, bones }: SkinnedMesh) =>
  Uint8Array.from({ length: firstWeight.length - 1 }, (_, v) => {
    const own = weights.subarray(firstWeight[v], firstWeight[v + 1]);
    const strongest = bones[firstWeight[v] + own.indexOf(Math.max(...own))];
    return PARTS.indexOf(partOf(BONES[strongest]));
  }),
);

const wallGap: Field = (x, y, z) => (Math.abs(x) < WALL.halfWidth && z > -WALL.halfHeight ? y : FAR);
/** The seat is thin, so skin that went right through it would otherwise count as clear. */
const solidSeat = roundedBox(
  [0, SEAT.height - 0.07, 0],
  [SEAT.halfWidth - 0.02, 0.07, SEAT.halfDepth - 0.02],
  0,
);
const chairGap: Field = (x, y, z) =>
  y < 0.9 && Math.abs(x) < 0.28 && Math.abs(z) < 0.33 ? Math.min(chair(x, y, z), solidSeat(x, y, z)) : FAR;

function supportsOf(kit: Kit): [SupportName, Field][] {
  const supports: [SupportName, Field][] = [['floor', (_x, y) => y]];
  if (kit.wall) supports.push(['wall', placed(wallFrame(kit.wall), wallGap)]);
  if (kit.chair) supports.push(['chair', placed(chairFrame(kit.chair), chairGap)]);
  return supports;
}

export function touchOf(kit: Kit, skeleton: Skeleton): Touch {
  const meshes = proxyMeshes(kit);
  const posed = skin(meshes, skeleton);
  const contacts: Vec[] = [];
  const gaps = supportsOf(kit).flatMap(([support, gapAt]) => {
    const nearest = new Float32Array(PARTS.length).fill(FAR);
    posed.forEach(({ positions }, n) => {
      const parts = vertexParts(meshes[n]);
      for (let v = 0, i = 0; v < parts.length; v++, i += 3) {
        const gap = gapAt(positions[i], positions[i + 1], positions[i + 2]);
        if (gap < nearest[parts[v]]) nearest[parts[v]] = gap;
        if (gap < TOUCHING) contacts.push([positions[i], positions[i + 1], positions[i + 2]]);
      }
    });
    return PARTS.map((part, n) => ({ support, part, metres: nearest[n] }));
  });
  return { gaps, contacts };
}
