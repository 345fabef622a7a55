/** Finds what is visible at each of a pixel's four samples, and from that the spots that need shading. */
import { clamp } from '@coach/core/numbers';
import { Box3 } from 'three';
import type { Size } from './camera';
import { rasterise, STAGGER, type Target } from './raster';

/** Samples per pixel along each axis. The tables below assume two. */
export const SAMPLES = 2;
const PER_PIXEL = 4;
/** Where each sample lies within its pixel. */
const SAMPLE_X = [0.5 - STAGGER, 1.5 - STAGGER, 0.5 + STAGGER, 1.5 + STAGGER];
const SAMPLE_Y = [0.5 + STAGGER, 0.5 - STAGGER, 1.5 + STAGGER, 1.5 - STAGGER];
/** All bits set, so that ANDing ids together tells whether all of them are empty. */
const EMPTY = -1;
/** Samples whose depths differ by less than this fraction (about 5 mm) lie on one surface. */
const SAME_SURFACE = 0.001;

/** Points to shade, in pixel order. Each lies on a triangle and colours a share of its pixel. */
export class Spots {
  count = 0;
  readonly pixel: Int32Array;
  readonly triangle: Int32Array;
  readonly x: Float32Array;
  readonly y: Float32Array;
  readonly share: Float32Array;

  constructor(capacity: number) {
    this.pixel = new Int32Array(capacity);
    this.triangle = new Int32Array(capacity);
    this.x = new Float32Array(capacity);
    this.y = new Float32Array(capacity);
    this.share = new Float32Array(capacity);
  }

  add(pixel: number, triangle: number, x: number, y: number, share: number): void {
    const n = this.count++;
    this.pixel[n] = pixel;
    this.triangle[n] = triangle;
    this.x[n] = x;
    this.y[n] = y;
    this.share[n] = share;
  }

  /** A 1 for every vertex of a triangle that has a spot on it. */
  vertices(triangles: Uint32Array, vertexCount: number): Uint8Array {
    const seen = new Uint8Array(vertexCount);
    for (let n = 0; n < this.count; n++) {
      const t = this.triangle[n] * 3;
      seen[triangles[t]] = seen[triangles[t + 1]] = seen[triangles[t + 2]] = 1;
    }
    return seen;
  }
}

export class Sensor {
  private readonly target: Required<Target>;
  private readonly spots: Spots;

  constructor(private readonly size: Size) {
    const [width, height] = [size.width * SAMPLES, size.height * SAMPLES];
    const samples = width * height;
    this.target = {
      width,
      height,
      nearness: new Float32Array(samples),
      ids: new Int32Array(samples).fill(EMPTY),
    };
    this.spots = new Spots(samples);
  }

  /** The spots are valid until the next exposure. */
  expose(screen: Float32Array, triangles: Uint32Array, plain: Int8Array): Spots {
    const { size, target, spots } = this;
    rasterise(target, screen, triangles, 1);
    const { min, max } = new Box3().setFromArray(screen);
    const [left, right] = [min.x, max.x + SAMPLES].map((x) => clamp(x / SAMPLES, 0, size.width) | 0);
    const [top, bottom] = [min.y, max.y + SAMPLES].map((y) => clamp(y / SAMPLES, 0, size.height) | 0);
    spots.count = 0;
    for (let row = top; row < bottom; row++) this.takeRow(row, left, right, plain);
    return spots;
  }

  /** Turns a row of pixels into spots, and leaves it blank for the next frame. */
  // prettier-ignore
  private takeRow(row: number, left: number, right: number, plain: Int8Array): void {
    const { spots, target: { width, ids, nearness } } = this, y = row * 2;
    for (let x = left * 2, first = y * width + x; x < right * 2; x += 2, first += 2) {
      if ((ids[first] & ids[first + 1] & ids[first + width] & ids[first + width + 1]) === EMPTY) continue;
      const pixel = row * this.size.width + (x >> 1), whole = this.isPlain(first, plain);
      if (whole) spots.add(pixel, ids[first], x + 1, y + 1, 1);
      for (let s = 0; s < PER_PIXEL; s++) {
        const i = this.sample(first, s);
        if (!whole && ids[i] !== EMPTY) spots.add(pixel, ids[i], x + SAMPLE_X[s], y + SAMPLE_Y[s], 1 / PER_PIXEL);
        ids[i] = EMPTY;
        nearness[i] = 0;
      }
    }
  }

  /** True when a pixel holds no edge of either shape or paint, so that one spot at its centre is enough. */
  private isPlain(first: number, plain: Int8Array): boolean {
    const { ids, nearness } = this.target;
    if (ids[first] === EMPTY || plain[ids[first]] < 0) return false;
    for (let s = 1; s < PER_PIXEL; s++) {
      const i = this.sample(first, s);
      if (ids[i] === EMPTY || plain[ids[i]] !== plain[ids[first]]) return false;
      if (Math.abs(nearness[i] - nearness[first]) > SAME_SURFACE * nearness[first]) return false;
    }
    return true;
  }

  private sample(first: number, s: number): number {
    return first + (s >> 1) * this.target.width + (s & 1);
  }
}
