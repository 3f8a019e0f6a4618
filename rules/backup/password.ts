import { z } from 'zod';

export const SHORTEST_PASSWORD = 10;

/** A stolen backup can be guessed at without limit, and phone numbers and dates are tried first. */
export const passwordFields = z
  .object({
    password: z
      .string()
      .trim()
      .min(SHORTEST_PASSWORD, `Use ${SHORTEST_PASSWORD} characters or more, such as three words.`)
      .refine(
        (text) => /[^\d\s+./-]/.test(text),
        'A number or a date is too easy to guess. Add words.'
      )
      .refine((text) => new Set(text).size > 4, 'That is too easy to guess. Use three words.'),
    repeated: z.string().trim(),
  })
  .refine(({ password, repeated }) => password === repeated, {
    path: ['repeated'],
    error: 'The two passwords differ.',
  });
