import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { SIGN_IN_CODE_LENGTH, signInCodeRequestSchema } from '@workout-meal-log/domain/api';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '../../components/Button';
import { ErrorMessage } from '../../components/ErrorMessage';
import { FormTextField } from '../../components/form/FormFields';
import { NavigationBar } from '../../components/screen/NavigationBar';
import { Screen } from '../../components/screen/Screen';
import { ScreenIntro } from '../../components/screen/ScreenIntro';
import { useSignIn } from './useSignIn';

export function EmailScreen(): ReactNode {
  const navigation = useNavigation();
  const { requestCode, isBusy, errorMessage } = useSignIn();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(signInCodeRequestSchema),
    defaultValues: { email: '' },
  });

  const sendCode = handleSubmit(async ({ email }) => {
    if (await requestCode(email)) navigation.navigate('SignInCode', { email });
  });

  return (
    <Screen
      header={<NavigationBar />}
      footer={<Button label="Send code" isBusy={isBusy} onPress={sendCode} />}
    >
      <ScreenIntro
        title="What’s your email?"
        message={`We’ll send a ${SIGN_IN_CODE_LENGTH}-digit code to sign you in or create your account. There is no password.`}
      />
      <FormTextField
        control={control}
        name="email"
        label="Email"
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        returnKeyType="send"
        onSubmitEditing={() => sendCode()}
      />
      <ErrorMessage message={errorMessage} />
    </Screen>
  );
}
