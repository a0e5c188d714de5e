import type { GarminLink } from '@workout-meal-log/domain/garmin';
import type { ReactNode } from 'react';

import { SectionFootnote } from '../../components/SectionHeader';
import { ConsentSection } from './ConsentSection';
import { GarminLayout } from './GarminLayout';
import { listProblems } from './garminText';
import { LinkButton } from './LinkButton';
import { LinkStatusCard } from './LinkStatusCard';
import { ProblemCard } from './ProblemCard';
import { UnlinkButton } from './UnlinkButton';
import { useConsentAction } from './useGarminActions';

export function LinkDetails({ link }: { link: GarminLink }): ReactNode {
  const consentAction = useConsentAction();
  const consents = { ...link.consents, ...(consentAction.isPending && consentAction.variables) };
  const isExpired = link.error === 'authorizationExpired';

  return (
    <GarminLayout footer={isExpired && <LinkButton label="Link again" consents={consents} />}>
      {listProblems(link).map((problem) => (
        <ProblemCard key={problem.title} {...problem} />
      ))}
      <LinkStatusCard link={link} canSync={!isExpired} />
      <ConsentSection consents={consents} onChange={consentAction.mutate} />
      <SectionFootnote>
        Sessions and activities move when your watch syncs with the Garmin Connect app. Activities
        from before you linked can be added under Import history.
      </SectionFootnote>
      <UnlinkButton />
    </GarminLayout>
  );
}
