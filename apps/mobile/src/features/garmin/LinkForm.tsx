import type { GarminConsents } from '@workout-meal-log/domain/garmin';
import { type ReactNode, useState } from 'react';

import { SectionFootnote } from '../../components/SectionHeader';
import { ConsentSection } from './ConsentSection';
import { GarminLayout } from './GarminLayout';
import { LinkButton } from './LinkButton';
import { LinkIntro } from './LinkIntro';

// A consent counts only if the user turns it on.
const NO_CONSENTS: GarminConsents = { allowsSendingWorkouts: false, allowsAiAccess: false };

export function LinkForm(): ReactNode {
  const [consents, setConsents] = useState(NO_CONSENTS);
  return (
    <GarminLayout footer={<LinkButton label="Continue to Garmin" consents={consents} />}>
      <LinkIntro />
      <ConsentSection
        consents={consents}
        onChange={(change) => setConsents({ ...consents, ...change })}
      />
      <SectionFootnote>
        You can change both at any time. You sign in on Garmin’s own page, so we never see your
        password.
      </SectionFootnote>
    </GarminLayout>
  );
}
