import type { GarminConsents } from '@workout-meal-log/domain/garmin';
import type { ReactNode } from 'react';

import { ToggleRow } from '../../components/form/ToggleRow';
import { ListCard } from '../../components/list/ListCard';
import { SectionHeader } from '../../components/SectionHeader';

interface ConsentSectionProps {
  consents: GarminConsents;
  onChange: (change: Partial<GarminConsents>) => void;
}

export function ConsentSection({ consents, onChange }: ConsentSectionProps): ReactNode {
  return (
    <>
      <SectionHeader title="What you allow" />
      <ListCard>
        <ToggleRow
          title="Send sessions to your watch"
          subtitle="Garmin gets the next four weeks of your plan, with targets and notes."
          isOn={consents.allowsSendingWorkouts}
          onChange={(allowsSendingWorkouts) => onChange({ allowsSendingWorkouts })}
        />
        <ToggleRow
          title="Let AI read Garmin data"
          subtitle="The coach and your assistants can read its workouts, heart rate and routes."
          isOn={consents.allowsAiAccess}
          onChange={(allowsAiAccess) => onChange({ allowsAiAccess })}
        />
      </ListCard>
    </>
  );
}
