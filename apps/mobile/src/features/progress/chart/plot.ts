export const PLOT_HEIGHT = 110;
/** Room over the top mark, so that a point on it is drawn whole. */
const HEADROOM = 8;

export interface Point {
  index: number;
  value: number;
}

/** Where weeks and values fall in the drawing. Each week has an equal slot, with its point in the middle. */
export interface Plot {
  width: number;
  xDomain: [number, number];
  yRange: { min: number; max: number };
  x: (index: number) => number;
  y: (value: number) => number;
}

export function plotOf(width: number, weekCount: number, ticks: readonly number[]): Plot {
  const min = Math.min(...ticks);
  const range = ((Math.max(...ticks) - min) * PLOT_HEIGHT) / (PLOT_HEIGHT - HEADROOM);
  return {
    width,
    xDomain: [-0.5, weekCount - 0.5],
    yRange: { min, max: min + range },
    x: (index) => ((index + 0.5) * width) / weekCount,
    y: (value) => PLOT_HEIGHT * (1 - (value - min) / range),
  };
}
