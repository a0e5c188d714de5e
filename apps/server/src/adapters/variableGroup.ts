import type { z } from 'zod';

/** For `superRefine`: the variables of `group` are optional, but one requires all the others. */
export function requireVariablesTogether(
  group: z.ZodObject,
): (variables: Record<string, unknown>, context: z.RefinementCtx) => void {
  const names = Object.keys(group.shape);
  return (variables, context) => {
    const setName = names.find((name) => variables[name] !== undefined);
    if (!setName) return;
    for (const missingName of names.filter((name) => variables[name] === undefined)) {
      context.addIssue({
        code: 'custom',
        path: [missingName],
        message: `Required with ${setName}`,
      });
    }
  };
}
