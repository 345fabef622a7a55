import type { DataServices } from '@/services/data';
import { deviceDocuments } from './documents';
import { deviceNotifications } from './notifications';
import { recordStorage } from './record-storage';
import { deviceRegion } from './region';

export function dataServices(): DataServices {
  return {
    storage: recordStorage(),
    notifications: deviceNotifications(),
    documents: deviceDocuments(),
    region: deviceRegion(),
  };
}
