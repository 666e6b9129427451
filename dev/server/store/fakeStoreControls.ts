import { z } from 'zod';

/** How the fake store on the phone answers. `stall` never settles. */
export const fakeStoreControlsSchema = z
  .object({
    plans: z.enum(['withTrial', 'withoutTrial', 'fail', 'stall']),
    purchase: z.enum(['succeed', 'fail', 'cancel', 'pending', 'stall']),
    restore: z.enum(['succeed', 'fail', 'stall']),
  })
  .partial();
export type FakeStoreControls = z.infer<typeof fakeStoreControlsSchema>;
