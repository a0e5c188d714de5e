import { existsSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

const environmentFile = path.resolve(import.meta.dirname, '../.env');
if (existsSync(environmentFile)) process.loadEnvFile(environmentFile);

/** The settings of the dev entries, scripts and tests. None of them is required. */
export const devEnvironment = z
  .object({
    DATABASE_URL: z.url().default('postgres://postgres:postgres@127.0.0.1:5432/workout_meal_log'),
    PORT: z.string().default('3000'),
    BUNDLER_PORT: z.string().default('8081'),
    CHROMIUM_PATH: z.string().optional(),
    FOOD_DATA_DIRECTORY: z.string().optional(),
  })
  .parse(process.env);
