import { z } from 'zod';

/**
 * Validates a response and strips the fields that its schema does not list. The type provider's own serializer
 * does the same through `z.encode`, which zod cannot compile and which is about ten times slower.
 */
export function compileSerializer({ schema }: { schema: z.ZodType }): (response: unknown) => string {
  // Compiled on first use, because compiling every route's schema doubles the time to build the app.
  let compiledSchema: z.ZodType | undefined;
  return (response) => {
    compiledSchema ??= z.compile(schema);
    return JSON.stringify(compiledSchema.parse(response));
  };
}
