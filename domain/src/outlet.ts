import { z } from 'zod';
import { idSchema } from './common';

/** `outlets/{outletId}` */
export const outletSchema = z.object({
  id: idSchema,
  name: z.string().min(1),
  /** Each domain includes its subdomains. */
  domains: z.array(z.string()).min(1),
  isFullTextAllowed: z.boolean(),
  isPaused: z.boolean(),
});
export type Outlet = z.infer<typeof outletSchema>;

/** Enough of an outlet to draw its mark and its name. */
export const outletLabelSchema = outletSchema.pick({ id: true, name: true });
export type OutletLabel = z.infer<typeof outletLabelSchema>;
