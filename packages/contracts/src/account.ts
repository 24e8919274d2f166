import { z } from 'zod';

export const FREE_IMPORT_LIMIT = 3;

export const userSchema = z.object({
  id: z.uuid(),
  email: z.string().nullable(),
  createdAt: z.iso.datetime(),
  freeImportsUsed: z.int().min(0).max(FREE_IMPORT_LIMIT),
  isSubscriber: z.boolean(),
  entitlementExpiresAt: z.iso.datetime().nullable(),
});
export type User = z.infer<typeof userSchema>;
