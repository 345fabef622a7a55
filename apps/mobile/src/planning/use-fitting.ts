import type { Fitting } from '@coach/core/plan/rules/brief';
import { useMemo } from 'react';
import { useCatalogue, useCatalogueOrigin } from '@/media/catalogue';
import { useRecords } from '@/store/use-records';

export function useFitting(): Fitting {
  const catalogue = useCatalogue();
  const catalogueIsPartial = useCatalogueOrigin() === 'bundled';
  const fit = useRecords((records) => records.fit);
  return useMemo(() => ({ catalogue, catalogueIsPartial, fit }), [catalogue, catalogueIsPartial, fit]);
}
