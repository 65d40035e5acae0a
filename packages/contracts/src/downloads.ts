import { z } from 'zod';

const coverageModeSchema = z.enum(['bbox', 'corridor']);
export type CoverageMode = z.infer<typeof coverageModeSchema>;

export const downloadRequestSchema = z.object({ coverageMode: coverageModeSchema });
