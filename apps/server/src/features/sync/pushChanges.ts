import type { PushRequest, PushResponse, Rejection } from '@workout-meal-log/domain/api';
import { type Change, changeSchema, inferOperation } from '@workout-meal-log/domain/changes';

import { commitChanges, type CommitServices } from '../../database/commitChanges';

const pushedChangeSchema = changeSchema
  .refine((change) => change.actor !== 'assistant', 'A phone cannot push the actor assistant')
  .refine((change) => change.operation === inferOperation(change), 'operation must match the rows');

export async function pushChanges(
  services: CommitServices,
  userId: string,
  request: PushRequest,
): Promise<PushResponse> {
  const validChanges: Change[] = [];
  const validationRejections: Rejection[] = [];
  for (const candidate of request.changes) {
    const { data: change } = pushedChangeSchema.safeParse(candidate);
    if (change) validChanges.push(change);
    else validationRejections.push({ changeId: candidate.id, reason: 'invalid' });
  }

  const commitRejections = await commitChanges(services, userId, validChanges);
  return { rejections: [...validationRejections, ...commitRejections] };
}
