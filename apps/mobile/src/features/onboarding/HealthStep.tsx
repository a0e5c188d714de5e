import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { SectionFootnote } from '../../components/SectionHeader';
import { useServices } from '../../services/ServicesContext';
import {
  DataTypeCard,
  READ_DATA_TYPES,
  useHealthAction,
  useHealthStatus,
  useHealthSync,
} from '../health';
import { OnboardingStep, type StepNavigation } from './OnboardingStep';

export function HealthStep({ navigation }: { navigation: StepNavigation }): ReactNode {
  const { name } = useServices().healthStore;
  const status = useHealthStatus();
  const connection = useHealthAction(useHealthSync().connect);
  const connectButtons = (
    <>
      <Button
        label="Connect health data"
        isBusy={connection.isPending}
        onPress={() => connection.mutate(undefined, { onSuccess: navigation.onContinue })}
      />
      <Button variant="text" label="Not now" onPress={navigation.onContinue} />
    </>
  );

  return (
    <OnboardingStep
      {...navigation}
      title="Add your health data"
      message={`Connect ${name}, and what your watch, ring or scale records appears in your log.`}
      footer={status === 'disconnected' ? connectButtons : undefined}
    >
      <DataTypeCard dataTypes={READ_DATA_TYPES} />
      <SectionFootnote>
        The workouts, food and weigh-ins you log are saved to {name} too. You choose what to allow
        next, and can change it any time.
      </SectionFootnote>
    </OnboardingStep>
  );
}
