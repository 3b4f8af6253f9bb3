import type { Web } from '../../mobile/src/device/web.tsx';

export const previewWeb: Web = 'UNBUILT';
