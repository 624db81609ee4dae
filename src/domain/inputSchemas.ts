import { z } from 'zod';

import { parseDecimal } from './forms/parseDecimal';

// These convert the text of an input. Pipe them into a field of an entity schema, which holds the rules.

export const optionalTextInput = z.string().transform((text) => text.trim() || null);

/** Text that is not a number becomes NaN, which every number schema rejects. */
export const optionalNumberInput = optionalTextInput.transform((text) =>
  text === null ? null : (parseDecimal(text) ?? NaN),
);
