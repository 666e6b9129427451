import { categorySchema, httpUrlSchema, outletSchema } from '@elsesaid/domain';
import { z } from 'zod';
import startingOutlets from './startingOutlets.json';

const outletDefinitionSchema = outletSchema.omit({ isPaused: true }).extend({
  feeds: z.array(z.object({ category: categorySchema.nullable(), url: httpUrlSchema })),
});
export type OutletDefinition = z.infer<typeof outletDefinitionSchema>;

export const STARTING_OUTLETS = z.array(outletDefinitionSchema).parse(startingOutlets);
