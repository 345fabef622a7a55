import type { Stamp } from '@coach/core/plan/build';
import { newId } from '@/store/new-id';

export const newStamp = (): Stamp => ({ id: newId(), createdAt: new Date().toISOString() });
