export interface Connectivity {
  /** False only when the device knows that it has no network. It says nothing of our server. */
  isOnline: () => boolean;
  subscribe: (onChange: () => void) => () => void;
}
