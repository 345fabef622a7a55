import { clamp } from '@coach/core/numbers';
import type { Box, Surface } from './mesher';
import type { Look } from './outfit';
import type { Colour } from './palette';
import type { Field, Spatial } from './sdf';

interface Finish {
  paint: (look: Look) => Spatial<Colour>;
  gloss: number;
}

/** A field, the window on it to mesh, and how finely. */
export interface Shape extends Finish {
  field: Field;
  box: Box;
  cell: number;
}

/** Triangles in the pose that they were modelled and are painted in. */
export interface Mesh extends Finish {
  positions: Float32Array;
  normals: Float32Array;
  triangles: Uint32Array;
  /** Small-scale ambient occlusion, 1 where open. */
  openness: Float32Array;
}

export interface PosedMesh {
  mesh: Mesh;
  positions: Float32Array;
  normals: Float32Array;
}

function openness(surroundings: Field, [x, y, z]: number[], [nx, ny, nz]: number[]): number {
  let open = 0;
  for (const h of [0.005, 0.012])
    open += clamp((1.4 * surroundings(x + nx * h, y + ny * h, z + nz * h)) / h, 0, 1) / 2;
  return 0.55 + 0.45 * open;
}

/** `surroundings` is whatever can shade the surface's creases. */
export function meshOf(
  { positions, normals, triangles }: Surface,
  { paint, gloss }: Finish,
  surroundings: Field,
): Mesh {
  return {
    positions: Float32Array.from(positions),
    normals: Float32Array.from(normals),
    triangles: Uint32Array.from(triangles),
    openness: Float32Array.from({ length: positions.length / 3 }, (_, v) =>
      openness(surroundings, positions.slice(v * 3, v * 3 + 3), normals.slice(v * 3, v * 3 + 3)),
    ),
    paint,
    gloss,
  };
}
