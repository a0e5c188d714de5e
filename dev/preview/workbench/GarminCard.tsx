import { useMutation, useQuery } from '@tanstack/react-query';
import { GARMIN_PERMISSIONS } from '@workout-meal-log/domain/garmin';
import { ErrorMessage } from '@workout-meal-log/mobile/src/components/ErrorMessage';
import { ListCard } from '@workout-meal-log/mobile/src/components/list/ListCard';
import { ListRow } from '@workout-meal-log/mobile/src/components/list/ListRow';
import { capitalize, lowerCase, xor } from 'es-toolkit';
import type { ReactNode } from 'react';

import {
  deregisterGarmin,
  fetchGarminAccount,
  sendGarminRun,
  setGarminPermissions,
} from './garminDevApi';
import { SwitchRow } from './SwitchRow';

export function GarminCard(): ReactNode {
  const { data: account, refetch } = useQuery({
    queryKey: ['garminAccount'],
    queryFn: fetchGarminAccount,
  });
  const { mutate: runAction, error } = useMutation({
    mutationFn: (action: () => Promise<unknown>) => action(),
    onSuccess: () => refetch(),
  });

  if (!account?.isRegistered) {
    return (
      <ListCard>
        <ListRow title="Not linked" subtitle="Link it under Profile, then Connections" />
      </ListCard>
    );
  }

  const { id, calendar, permissions } = account;
  return (
    <>
      <ListCard>
        {calendar.length === 0 && (
          <ListRow title="No scheduled workouts" titleColor="textSecondary" />
        )}
        {calendar.map(({ name, date, stepCount }, index) => (
          <ListRow key={index} title={name} subtitle={`${date} · steps: ${stepCount}`} />
        ))}
      </ListCard>
      <ListCard>
        <ListRow title="Send an 8 km run" onPress={() => runAction(() => sendGarminRun(id))} />
        {GARMIN_PERMISSIONS.map((name) => (
          <SwitchRow
            key={name}
            label={capitalize(lowerCase(name))}
            value={permissions.includes(name)}
            onChange={() => runAction(() => setGarminPermissions(id, xor(permissions, [name])))}
          />
        ))}
        <ListRow
          title="Remove the app at Garmin"
          onPress={() => runAction(() => deregisterGarmin(id))}
        />
      </ListCard>
      <ErrorMessage message={error?.message} />
    </>
  );
}
