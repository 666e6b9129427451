import { pushAlertSchema } from '@elsesaid/domain';
import { z } from 'zod';

/** What the dev server tells the fake devices that poll it. */
export const fakePushEventSchema = z.discriminatedUnion('type', [
  // A null `token` addresses every registered device.
  pushAlertSchema.extend({ type: z.literal('deliver'), token: z.string().nullable().default(null) }),
  pushAlertSchema.pick({ url: true }).extend({ type: z.literal('tap') }),
  z.object({ type: z.literal('setPermission'), permission: z.enum(['granted', 'denied', 'undetermined']) }),
]);
export type FakePushEvent = z.infer<typeof fakePushEventSchema>;
