import { type ReactNode, useState } from 'react';

import { useSignOut } from '../../account/useSignOut';
import { FormActions } from '../../components/form/FormActions';
import { FormatterProvider } from '../../formatting/FormatterContext';
import { useHealthStatus } from '../health';
import { isStoreAvailable } from '../healthSync';
import { AboutYouFields, ActivityOptions, GoalFields, useAboutYouForm } from '../profile';
import { FirstTargetSummary } from './FirstTargetSummary';
import { HealthStep } from './HealthStep';
import { OnboardingStep, type StepNavigation } from './OnboardingStep';
import { UnitOptions } from './UnitOptions';
import { type Onboarding, useOnboarding } from './useOnboarding';

interface StepProps extends Onboarding {
  navigation: StepNavigation;
}

function UnitsStep({ answers, updateAnswers, navigation }: StepProps): ReactNode {
  return (
    <OnboardingStep
      {...navigation}
      title="Which units do you use?"
      message="A few answers set your daily calories. You can change them all later."
    >
      <UnitOptions value={answers.units} onChange={(units) => updateAnswers({ units })} />
    </OnboardingStep>
  );
}

function AboutYouStep({ answers, updateAnswers, navigation }: StepProps): ReactNode {
  const { control, handleSubmit } = useAboutYouForm(answers.aboutYou);
  const submitStep = handleSubmit((aboutYou) => {
    updateAnswers({ aboutYou });
    navigation.onContinue();
  });
  return (
    <OnboardingStep
      {...navigation}
      onContinue={submitStep}
      title="About you"
      message="These estimate the energy you use at rest. Your sex also picks the exercise figure."
    >
      <AboutYouFields control={control} weightLabel="Current weight" />
    </OnboardingStep>
  );
}

function ActivityStep({ answers, updateAnswers, navigation }: StepProps): ReactNode {
  return (
    <OnboardingStep
      {...navigation}
      title="How active are you?"
      message="Pick what an ordinary week looks like, workouts included."
    >
      <ActivityOptions
        value={answers.activity}
        onChange={(activity) => updateAnswers({ activity })}
      />
    </OnboardingStep>
  );
}

function GoalStep({ targetInputs, updateAnswers, navigation }: StepProps): ReactNode {
  return (
    <OnboardingStep
      {...navigation}
      title="What’s your goal?"
      message="This sets your daily calories. You can change it whenever you like."
    >
      {targetInputs && <GoalFields inputs={targetInputs} onChange={updateAnswers} />}
    </OnboardingStep>
  );
}

function TargetStep({ targetInputs, saveProfile, saveError, navigation }: StepProps): ReactNode {
  return (
    <OnboardingStep
      {...navigation}
      title="Your daily targets"
      message="This is a starting point. Weigh in regularly, and it adjusts each Monday to keep your pace."
      footer={
        <FormActions saveLabel="Start logging" onSave={saveProfile} errorMessage={saveError} />
      }
    >
      {targetInputs && <FirstTargetSummary inputs={targetInputs} />}
    </OnboardingStep>
  );
}

const STEPS = [UnitsStep, AboutYouStep, ActivityStep, GoalStep, HealthStep, TargetStep];
const STEPS_WITHOUT_HEALTH = STEPS.filter((step) => step !== HealthStep);

export function OnboardingScreen(): ReactNode {
  const onboarding = useOnboarding();
  const signOut = useSignOut();
  const [stepIndex, setStepIndex] = useState(0);
  const steps = isStoreAvailable(useHealthStatus()) ? STEPS : STEPS_WITHOUT_HEALTH;
  const Step = steps[stepIndex];
  const navigation: StepNavigation = {
    stepIndex,
    stepCount: steps.length,
    onBack: stepIndex === 0 ? signOut : () => setStepIndex(stepIndex - 1),
    onContinue: () => setStepIndex(stepIndex + 1),
  };
  return (
    <FormatterProvider unitSystem={onboarding.answers.units}>
      {Step && <Step {...onboarding} navigation={navigation} />}
    </FormatterProvider>
  );
}
