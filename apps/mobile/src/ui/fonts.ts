import { loadAsync } from 'expo-font';
import * as files from './font-files';

export const loadFonts = (): Promise<unknown> => loadAsync({ ...files });
