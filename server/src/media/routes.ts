import type { App } from '../http/app.ts';
import type { Services } from '../services.ts';

// UNBUILT
export const mediaRoutes: (app: App, services: Services) => void = () => undefined;
