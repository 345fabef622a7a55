export { mmkvStorage as recordStorage } from './mmkv-storage';
