import { z } from 'zod';

/** How often a member gets the email that counts what is new in a child's journal. */
export const DIGEST_FREQUENCIES = ['daily', 'weekly', 'none'];
/** The initial value of `frequency` in a join form. */
export const SUGGESTED_DIGEST_FREQUENCY = 'weekly';

export const digestUpdateSchema = z.object({ frequency: z.enum(DIGEST_FREQUENCIES) });
