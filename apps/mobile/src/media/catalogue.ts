import { openCatalogue, type Catalogue } from '@coach/core/catalogue/catalogue';
import type { Video } from '@coach/core/catalogue/video';
import { createStore, useStore } from 'zustand';
import { bundledCatalogue } from './bundled-catalogue';

/** "Updated" means that the server has sent or confirmed it since launch. */
type CatalogueOrigin = 'bundled' | 'cached' | 'updated';

interface CatalogueState {
  /** Null while the bundled copy serves. */
  newer: Catalogue | null;
  origin: CatalogueOrigin;
  etag: string | null;
}

export const catalogueStore = createStore<CatalogueState>(() => ({
  newer: null,
  origin: 'bundled',
  etag: null,
}));

let bundled: Catalogue | undefined;

export function getCatalogue(): Catalogue {
  return catalogueStore.getState().newer ?? (bundled ??= openCatalogue(bundledCatalogue()));
}

export const useCatalogue = (): Catalogue => useStore(catalogueStore, getCatalogue);

export function useVideo(id: string | undefined): Video | undefined {
  const { videoById } = useCatalogue();
  return id === undefined ? undefined : videoById.get(id);
}

export const getCatalogueOrigin = (): CatalogueOrigin => catalogueStore.getState().origin;

export const useCatalogueOrigin = (): CatalogueOrigin => useStore(catalogueStore, getCatalogueOrigin);
