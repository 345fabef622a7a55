/** Everything solid in a shot: the coach, and the props that she holds or sits on. */
import { vec } from '../math';
import type { Bone, Skeleton } from '../skeleton';
import { band } from './band';
import { chair, chairFrame, paintChair } from './chair';
import { dumbbell, dumbbellPlaces, paintDumbbell } from './dumbbell';
import { figureMeshes, proxyMeshes, type SkinnedMesh } from './figure';
import type { Kit } from './kit';
import { meshOf, type Mesh, type PosedMesh, type Shape } from './mesh';
import { meshField } from './mesher';
import { onceEach } from './once-each';
import { skin } from './skinning';

/** Gives the same meshes in the same order for every pose. */
export type Scene = (skeleton: Skeleton) => PosedMesh[];

const COARSE_CELL = 0.014;

const DUMBBELL: Shape = {
  field: dumbbell,
  paint: () => paintDumbbell,
  gloss: 0.1,
  box: [
    [-0.08, -0.08, -0.15],
    [0.08, 0.08, 0.15],
  ],
  cell: 0.004,
};
const CHAIR: Shape = {
  field: chair,
  paint: () => paintChair,
  gloss: 0.03,
  box: [
    [-0.27, -0.03, -0.33],
    [0.27, 0.89, 0.24],
  ],
  cell: 0.007,
};

const meshAt = (cell: number, shape: Shape) =>
  meshOf(meshField(shape.field, shape.box, cell), shape, shape.field);
const detailedMesh = onceEach((shape: Shape) => meshAt(shape.cell, shape));
const coarseMesh = onceEach((shape: Shape) => meshAt(COARSE_CELL, shape));

function moved(mesh: Mesh, { position, rotation }: Bone): PosedMesh {
  const [positions, normals, v] = [mesh.positions.slice(), mesh.normals.slice(), vec()];
  for (let i = 0; i < positions.length; i += 3) {
    v.fromArray(positions, i).applyQuaternion(rotation).add(position).toArray(positions, i);
    v.fromArray(normals, i).applyQuaternion(rotation).toArray(normals, i);
  }
  return { mesh, positions, normals };
}

function sceneOf(kit: Kit, figure: SkinnedMesh[], meshFor: (shape: Shape) => Mesh): Scene {
  const furniture = kit.chair ? [moved(meshFor(CHAIR), chairFrame(kit.chair))] : [];
  const carried = dumbbellPlaces(kit).map(
    (place) => (skeleton: Skeleton) => moved(meshFor(DUMBBELL), place(skeleton)),
  );
  if (kit.band) carried.push(band(kit.band));
  return (skeleton) => [...skin(figure, skeleton), ...furniture, ...carried.map((prop) => prop(skeleton))];
}

export const detailedScene = (kit: Kit): Scene => sceneOf(kit, figureMeshes(kit), detailedMesh);
/** A light stand-in for shadows and framing. */
export const coarseScene = (kit: Kit): Scene => sceneOf(kit, proxyMeshes(kit), coarseMesh);
