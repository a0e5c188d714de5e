import { range } from 'es-toolkit';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { ProportionBar } from '../../components/progress/ProportionBar';
import { Screen } from '../../components/screen/Screen';
import { ScreenIntro } from '../../components/screen/ScreenIntro';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';

export interface StepNavigation {
  stepIndex: number;
  stepCount: number;
  onBack: () => void;
  onContinue: () => void;
}

function StepHeader({ stepIndex, stepCount, onBack }: StepNavigation): ReactNode {
  return (
    <Row gap="lg">
      <IconButton icon={ChevronLeft} accessibilityLabel="Back" onPress={onBack} />
      <Column flex={1}>
        <ProportionBar
          height={4}
          segments={range(stepCount).map((index) => ({
            value: 1,
            color: index <= stepIndex ? 'textPrimary' : 'separator',
          }))}
        />
      </Column>
      <Text variant="footnote" color="textSecondary">
        {stepIndex + 1} of {stepCount}
      </Text>
    </Row>
  );
}

interface OnboardingStepProps extends StepNavigation, PropsWithChildren {
  title: string;
  message: string;
  /** Replaces the Continue button. */
  footer?: ReactNode;
}

export function OnboardingStep({
  title,
  message,
  footer,
  children,
  ...navigation
}: OnboardingStepProps): ReactNode {
  const { stepIndex, onBack, onContinue } = navigation;

  // On the first step, Android's back action keeps its default and leaves the app.
  useEffect(() => {
    if (Platform.OS !== 'android' || stepIndex === 0) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [stepIndex, onBack]);

  return (
    <Screen
      header={<StepHeader {...navigation} />}
      footer={footer ?? <Button label="Continue" onPress={onContinue} />}
    >
      <ScreenIntro title={title} message={message} />
      {children}
    </Screen>
  );
}
