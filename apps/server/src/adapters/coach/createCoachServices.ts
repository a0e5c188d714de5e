import { existsSync } from 'node:fs';
import path from 'node:path';

import type { CatalogDatabase } from '@workout-meal-log/food-catalog';
import Database from 'better-sqlite3';
import { drizzle } from 'drizzle-orm/better-sqlite3';
import { z } from 'zod';

import { type CoachModel, CoachModelError } from '../../services/CoachModel';
import type { CoachServices } from '../../services/CoachServices';
import type { PhotoStore } from '../../services/PhotoStore';
import { requireVariablesTogether } from '../variableGroup';
import { createDirectoryPhotoStore } from './directoryPhotoStore';
import { createOpenAiCoachModel } from './openAiCoachModel';
import { createS3PhotoStore } from './s3PhotoStore';

const COACH_TIMEOUT_MS = 30_000;
// The output of `npm run build:foods`.
const BUILT_CATALOG_PATH = path.resolve(
  import.meta.dirname,
  '../../../../mobile/assets/generated/food-catalog.db',
);

const photoBucketSchema = z.object({
  PHOTO_S3_ENDPOINT: z.url({ protocol: /^https?$/ }),
  PHOTO_S3_REGION: z.string().min(1),
  PHOTO_S3_BUCKET: z.string().min(1),
  PHOTO_S3_ACCESS_KEY_ID: z.string().min(1),
  PHOTO_S3_SECRET_ACCESS_KEY: z.string().min(1),
});

export const coachEnvironmentSchema = z
  .object({
    COACH_MODEL_URL: z.url({ protocol: /^https?$/ }).optional(),
    COACH_MODEL_NAME: z.string().min(1).optional(),
    COACH_MODEL_API_KEY: z.string().min(1).optional(),
    PHOTO_DIRECTORY: z.string().min(1).default('data'),
    FOOD_CATALOG_PATH: z.string().min(1).default(BUILT_CATALOG_PATH),
    ...photoBucketSchema.partial().shape,
  })
  .superRefine(requireVariablesTogether(photoBucketSchema))
  .refine(({ COACH_MODEL_URL, COACH_MODEL_NAME }) => !COACH_MODEL_URL || COACH_MODEL_NAME, {
    path: ['COACH_MODEL_NAME'],
    error: 'Required when COACH_MODEL_URL is set',
  });

const UNCONFIGURED_MODEL: CoachModel = {
  generateReply: () =>
    Promise.reject(new CoachModelError('coachUnavailable', 'COACH_MODEL_URL is not set')),
};

/** Returns `null` when `variables` name no model server. */
export function createConfiguredModel(variables: object): CoachModel | null {
  const environment = coachEnvironmentSchema.parse(variables);
  const { COACH_MODEL_URL: baseUrl, COACH_MODEL_NAME: modelName } = environment;
  if (!baseUrl || !modelName) return null;
  return createOpenAiCoachModel({ baseUrl, modelName, apiKey: environment.COACH_MODEL_API_KEY });
}

function openFoodCatalog(filePath: string): CatalogDatabase {
  if (!existsSync(filePath)) {
    throw new Error(`FOOD_CATALOG_PATH ${filePath} does not exist. Run npm run build:foods.`);
  }
  return drizzle(new Database(filePath, { readonly: true }), { casing: 'snake_case' });
}

function createPhotoStore(environment: z.infer<typeof coachEnvironmentSchema>): PhotoStore {
  const { data: variables } = photoBucketSchema.safeParse(environment);
  if (!variables) return createDirectoryPhotoStore(environment.PHOTO_DIRECTORY);
  return createS3PhotoStore({
    endpoint: variables.PHOTO_S3_ENDPOINT,
    region: variables.PHOTO_S3_REGION,
    bucket: variables.PHOTO_S3_BUCKET,
    credentials: {
      accessKeyId: variables.PHOTO_S3_ACCESS_KEY_ID,
      secretAccessKey: variables.PHOTO_S3_SECRET_ACCESS_KEY,
    },
  });
}

export function createCoachServices(variables: object): CoachServices {
  const environment = coachEnvironmentSchema.parse(variables);
  return {
    coachModel: createConfiguredModel(environment) ?? UNCONFIGURED_MODEL,
    coachTimeoutMs: COACH_TIMEOUT_MS,
    photoStore: createPhotoStore(environment),
    foodCatalog: openFoodCatalog(environment.FOOD_CATALOG_PATH),
    getNow: () => new Date().toISOString(),
  };
}
