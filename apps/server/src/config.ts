import { z } from 'zod';

import { accountEnvironmentSchema } from './adapters/account/createAccountServices';
import { coachEnvironmentSchema } from './adapters/coach/createCoachServices';
import { garminEnvironmentSchema } from './adapters/garmin/createGarminServices';
import { storeEnvironmentSchema } from './adapters/store/createStoreServices';

const MIN_SECRET_LENGTH = 32;

const coreEnvironmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }),
  AUTH_SECRET: z.string().min(MIN_SECRET_LENGTH),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().min(1),
  APP_BUNDLE_ID: z.string().min(1),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().nonnegative(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
});

const environmentSchema = coreEnvironmentSchema
  .and(accountEnvironmentSchema)
  .and(coachEnvironmentSchema)
  .and(garminEnvironmentSchema)
  .and(storeEnvironmentSchema);

type Environment = z.infer<typeof environmentSchema>;

/** Throws one error that names every missing or invalid variable, and none of their values. */
export function parseEnvironment(variables: Record<string, string | undefined>): Environment {
  const { data, error } = environmentSchema.safeParse(variables);
  if (error) {
    const causes = error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
    throw new Error(`Invalid environment, see .env.example. ${causes.join('; ')}`);
  }
  return data;
}
