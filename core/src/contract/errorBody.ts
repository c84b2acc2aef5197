import { z } from 'zod';
import { ERROR_REASONS, ERROR_STATUS, type ErrorCode } from '../errors';
import * as field from './fields';

export const errorBody = z.object({
  code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
  message: z.string(),
  details: z
    .object({
      field: z.string().describe('The input that was refused'),
      reason: z.enum(ERROR_REASONS),
      limitMinor: field.minor.describe('The minimum, maximum, cap or amount due'),
      remainingMinor: field.minor.describe('What is left of a daily cap, or of a bill'),
      shortMinor: field.minor.describe('By how much the funds fall short'),
      currency: field.currencyCode.describe('The currency of the amounts here'),
      existingId: field.id.describe('The earlier payment or payee that this one repeats'),
      duplicate: z
        .enum(['onItsWay', 'cancelling', 'justPaid', 'moreThanLeft'])
        .describe('Why a bill payment needs a second confirmation'),
      earlierMinor: field.minor.describe('The amount of the earlier payment'),
      at: field.instant.describe('When the earlier payment was made'),
      retryAfterSeconds: z.int(),
    })
    .partial()
    .optional(),
});

export type ErrorBody = z.infer<typeof errorBody>;
export type ErrorDetails = NonNullable<ErrorBody['details']>;
