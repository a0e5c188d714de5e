import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useAccountManager } from '../../account/AccountContext';
import { Button } from '../../components/Button';
import { ErrorMessage } from '../../components/ErrorMessage';
import { LegalNotice } from '../../components/LegalNotice';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/screen/Screen';
import { ScreenIntro } from '../../components/screen/ScreenIntro';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useServices } from '../../services/ServicesContext';
import { size, spacing } from '../../theme/tokens';
import { useSignIn } from './useSignIn';
import { WelcomeIllustration } from './WelcomeIllustration';

const WELCOME_INTRO = {
  title: 'Train, eat, sleep.\nSee how it adds up.',
  message: 'One log for workouts, meals, weight and sleep. Logging is free, with no ads.',
};
const DELETION_INTRO = {
  title: 'Account deleted.',
  message: 'All of its data was erased. You can start a new log at any time.',
};

export function WelcomeScreen(): ReactNode {
  const navigation = useNavigation();
  const { appleSignIn } = useServices();
  const { signInWithApple, errorMessage, isBusy } = useSignIn();
  const accountState = useStore(useAccountManager().state);
  const isAccountDeleted = accountState.status === 'signedOut' && accountState.isAccountDeleted;

  return (
    <Screen
      header={
        <Row gap="sm" style={styles.brand}>
          <Logo size={26} />
          <Text variant="headline">Workout Meal Log</Text>
        </Row>
      }
      footer={
        <Column gap="sm" style={isBusy && styles.inert}>
          <ErrorMessage message={errorMessage} />
          {appleSignIn && <appleSignIn.Button onPress={() => void signInWithApple(appleSignIn)} />}
          <Button
            variant={appleSignIn ? 'secondary' : 'primary'}
            icon={Mail}
            label="Continue with email"
            onPress={() => navigation.navigate('SignInEmail')}
          />
          <LegalNotice text="By continuing you accept the" />
        </Column>
      }
    >
      <WelcomeIllustration />
      <Column justify="center" style={styles.intro}>
        <ScreenIntro {...(isAccountDeleted ? DELETION_INTRO : WELCOME_INTRO)} />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { minHeight: size.navigationBar, paddingHorizontal: spacing.xs, marginBottom: spacing.sm },
  intro: { flexGrow: 1 },
  inert: { pointerEvents: 'none' },
});
