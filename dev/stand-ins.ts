import { devSettings, launch } from './launch';

// The dev entry signs in, plans and relays by itself. It asks the server for media alone.
await launch('apps/mobile/dev', await devSettings());
