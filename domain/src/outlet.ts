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

const MAX_OUTLET_NAME_LENGTH = 80;
const MAX_OUTLET_DOMAIN_COUNT = 20;

/** Accepts a pasted address, such as `https://www.Example.com/news`, and keeps `example.com`. */
const domainInputSchema = z
  .string()
  .trim()
  .toLowerCase()
  .overwrite((text) => text.replace(/^(https?:\/\/)?(www\.)?/, '').replace(/[/?#:].*$/, ''))
  .regex(/^([a-z0-9-]{1,63}\.){1,8}[a-z0-9-]{1,63}$/, 'Enter a domain such as example.com');

/** What an editor sets; `id` is null for a new outlet. */
export const outletInputSchema = outletSchema.extend({
  id: idSchema.nullable(),
  name: z.string().trim().min(1, 'Enter a name').max(MAX_OUTLET_NAME_LENGTH),
  domains: z.array(domainInputSchema).min(1, 'Enter at least one domain').max(MAX_OUTLET_DOMAIN_COUNT),
});
export type OutletInput = z.infer<typeof outletInputSchema>;
