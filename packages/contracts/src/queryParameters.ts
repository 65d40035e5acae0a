import { z } from 'zod';

import { DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE } from './limits';

/** Unlike `z.coerce.number()`, rejects an empty string and hexadecimal notation. */
export const numberParameterSchema = z
  .string()
  .trim()
  .regex(/^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i, 'Expected a number')
  .transform(Number);

export const booleanParameterSchema = z.stringbool({
  truthy: ['true', '1'],
  falsy: ['false', '0'],
});

export const listParameterSchema = z
  .string()
  .transform((text) => text.split(',').map((item) => item.trim()));

/** Treats an absent parameter and an empty one alike. */
export function createOptionalParameter<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodOptional<z.ZodType<z.output<Schema> | undefined>> {
  return z
    .preprocess(
      (value) => (typeof value === 'string' && value.trim() === '' ? undefined : value),
      schema.optional(),
    )
    .optional();
}

export const pageQuerySchema = z.object({
  cursor: createOptionalParameter(z.string().max(500)),
  limit: createOptionalParameter(
    numberParameterSchema.pipe(z.int().min(1).max(MAX_PAGE_SIZE)),
  ).default(DEFAULT_PAGE_SIZE),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item>(
  itemSchema: z.ZodType<Item, Item>,
): z.ZodType<Page<Item>, Page<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}
