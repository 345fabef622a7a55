export const SAVE_FAILED = 'I couldn’t save that. Free some space on this device, then try again.';
