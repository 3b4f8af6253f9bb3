import * as z from 'zod';

export const LiveTool = z.enum(['voice', 'interpret']);
export type LiveTool = z.infer<typeof LiveTool>;
