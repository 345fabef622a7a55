/** What she wears, holds and leans on in a move. Metres and degrees, in the room's axes: +z front, +x her left. */
import type { Side } from '../skeleton';

export interface ChairPlace {
  /** The floor under the middle of the seat. */
  at: [x: number, z: number];
  /** 0 faces the front, 90 faces her left. */
  yaw?: number;
}

export interface WallPlace {
  side: 'front' | 'back' | 'left' | 'right';
  /** From the middle of the room to the wall's face. */
  distance: number;
}

/**
 * Where the band runs. It is a closed loop round the thighs; otherwise she holds an end in each hand, and it goes
 * straight across, round her back, under both feet or round her left sole.
 */
export type BandRoute = 'hands' | 'back' | 'feet' | 'footL' | 'thighs';

export interface Kit {
  barefoot?: boolean;
  /** One in each hand, one in the named hand, or one stood on end between both hands. */
  dumbbells?: 'pair' | Side | 'shared';
  chair?: ChairPlace;
  wall?: WallPlace;
  band?: BandRoute;
}
