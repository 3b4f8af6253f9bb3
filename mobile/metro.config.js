import { phoneMetroConfig } from './native/metro-config.js';

export default phoneMetroConfig(import.meta.dirname);
