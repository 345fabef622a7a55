/** The shadow on the floor or a wall, 0..1, on a GRID x GRID lattice reaching REACH metres from the centre. */
import { sumOf } from '@coach/core/numbers';
import { Matrix4, type Vector3 } from 'three';
import { length, rotated, rotation, smoothstep, vec } from '../math';
import type { PosedMesh } from '../model/mesh';
import { pointOn, type Bone } from '../skeleton';
import { lampLight, type Lamp } from './lamp';
import { rasterise } from './raster';

export const FLOOR: Bone = { position: vec(), rotation: rotation(0) };
export const GRID = 240;
export const REACH = 1.4;
export const CELL = (2 * REACH) / GRID;
/** Lamp shadows are blurred anyway, so one sample serves a block of cells. */
const BLOCK = 3;
const LAMP_REACH = REACH - 0.15;
/** Radii, in cells, of box blurs that add up to something near a Gaussian. */
const TIGHT = [1, 1];
const WIDE = [2, 2, 3];
/** Lamps graze a wall, so their separate shadows fan out and need more blur to merge. */
const GRAZED = [7, 7, 8];

const BLOCKS = Array.from({ length: (GRID / BLOCK) ** 2 }, (_, n) => {
  const [column, row] = [(n * BLOCK) % GRID, Math.floor((n * BLOCK) / GRID) * BLOCK];
  const [x, z] = [(column + 1) * CELL - REACH, (row + 1) * CELL - REACH];
  return { corner: row * GRID + column, x, z, fade: smoothstep(LAMP_REACH, 0.15, length(x, z)) };
}).filter(({ fade }) => fade > 0);

/** A running average along each row, written out transposed so that a second call does the columns. */
function blurRows(from: Float32Array, to: Float32Array, radius: number): void {
  const share = 1 / (2 * radius + 1);
  for (let row = 0; row < GRID; row++)
    for (let column = -radius, sum = 0; column < GRID; column++) {
      if (column + radius < GRID) sum += from[row * GRID + column + radius];
      if (column >= 0) to[column * GRID + row] = sum * share;
      if (column >= radius) sum -= from[row * GRID + column - radius];
    }
}

function blur(grid: Float32Array, radii: number[]): Float32Array {
  const transposed = new Float32Array(grid.length);
  for (const radius of radii) {
    blurRows(grid, transposed, radius);
    blurRows(transposed, grid, radius);
  }
  return grid;
}

/** Rises from 0 to 1 as the skin overhead comes down from `high` to `low`. */
function closeness(underside: Float32Array, high: number, low: number): Float32Array {
  const grid = new Float32Array(underside.length);
  for (let i = 0; i < grid.length; i++) grid[i] = smoothstep(high, low, -underside[i]);
  return grid;
}

export class ShadowPlane {
  private readonly normal: Vector3;
  private readonly blockCentres: Float32Array;
  private readonly blockNormals: Float32Array;
  private readonly fromRoom: number[];

  /** The plane holds the frame's x and z axes, and faces along its y. */
  constructor(frame: Bone) {
    this.normal = rotated([0, 1, 0], frame.rotation);
    this.blockCentres = Float32Array.from(BLOCKS.flatMap(({ x, z }) => pointOn(frame, [x, 0, z]).toArray()));
    this.blockNormals = Float32Array.from(BLOCKS.flatMap(() => this.normal.toArray()));
    this.fromRoom = new Matrix4().compose(frame.position, frame.rotation, vec(1, 1, 1)).invert().elements;
  }

  /** Soft lamp shadows give depth; the two tight contact layers are what stop her from appearing to float. */
  shadow(lamps: Lamp[], casters: PosedMesh[]): Float32Array {
    const heights = this.underside(casters);
    const touching = blur(closeness(heights, 0.045, 0.005), TIGHT);
    const near = blur(closeness(heights, 0.2, 0), WIDE);
    const shadow = blur(this.lampShadow(lamps), this.normal.y > 0.5 ? WIDE : GRAZED);
    for (let i = 0; i < shadow.length; i++)
      shadow[i] = 1 - (1 - shadow[i]) * (1 - Math.min(1, 1.15 * touching[i])) * (1 - 0.5 * near[i]);
    return shadow;
  }

  private lampShadow(lamps: Lamp[]): Float32Array {
    const total = sumOf(lamps, (lamp) => lamp.colour[1] * Math.max(0, lamp.direction.dot(this.normal)));
    const light = lampLight(lamps, this.blockCentres, this.blockNormals);
    const shadow = new Float32Array(GRID * GRID);
    BLOCKS.forEach(({ corner, fade }, n) => {
      const amount = fade * (1 - light[n * 3 + 1] / total);
      for (let row = 0; row < BLOCK; row++)
        for (let column = 0; column < BLOCK; column++) shadow[corner + row * GRID + column] = amount;
    });
    return shadow;
  }

  /** Minus the height of the lowest skin above each cell, found by looking up through the plane. */
  private underside(casters: PosedMesh[]): Float32Array {
    const target = {
      width: GRID,
      height: GRID,
      nearness: new Float32Array(GRID * GRID).fill(-1),
      ids: undefined,
    };
    const m = this.fromRoom;
    for (const { positions, mesh } of casters) {
      const fromBelow = new Float32Array(positions.length);
      // prettier-ignore
      for (let i = 0; i < positions.length; i += 3) {
        const x = positions[i], y = positions[i + 1], z = positions[i + 2];
        fromBelow[i] = (m[0] * x + m[4] * y + m[8] * z + m[12] + REACH) / CELL + 0.5;
        fromBelow[i + 1] = (m[2] * x + m[6] * y + m[10] * z + m[14] + REACH) / CELL + 0.5;
        fromBelow[i + 2] = -(m[1] * x + m[5] * y + m[9] * z + m[13]);
      }
      rasterise(target, fromBelow, mesh.triangles, -1);
    }
    return target.nearness;
  }
}
