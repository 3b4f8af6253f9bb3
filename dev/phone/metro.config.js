import { phoneMetroConfig } from '../../mobile/native/metro-config.js';

export default phoneMetroConfig(import.meta.dirname);
