// SCAFFOLD
import { z } from 'zod';

import type { AccountServices } from '../../services/AccountServices';

export const accountEnvironmentSchema = z.object({ APP_BUNDLE_ID: z.string() });

export function createAccountServices(
  _environment: z.infer<typeof accountEnvironmentSchema>,
): AccountServices {
  return {};
}
