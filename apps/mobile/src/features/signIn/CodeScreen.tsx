import type { StaticScreenProps } from '@react-navigation/native';
import { SIGN_IN_CODE_LENGTH } from '@workout-meal-log/domain/api';
import { type ReactNode, useState } from 'react';

import { Button } from '../../components/Button';
import { ErrorMessage } from '../../components/ErrorMessage';
import { NavigationBar } from '../../components/screen/NavigationBar';
import { Screen } from '../../components/screen/Screen';
import { ScreenIntro } from '../../components/screen/ScreenIntro';
import { useShowToast } from '../../components/toast/ToastContext';
import { CodeField } from './CodeField';
import { useSignIn } from './useSignIn';

export function CodeScreen({ route }: StaticScreenProps<{ email: string }>): ReactNode {
  const { email } = route.params;
  const { requestCode, signInWithCode, isBusy, errorMessage, clearError } = useSignIn();
  const showToast = useShowToast();
  const [code, setCode] = useState('');

  function changeCode(newCode: string): void {
    if (isBusy || newCode === code) return;
    setCode(newCode);
    clearError();
    if (newCode.length === SIGN_IN_CODE_LENGTH) void signInWithCode({ email, code: newCode });
  }

  async function sendNewCode(): Promise<void> {
    setCode('');
    if (await requestCode(email)) showToast({ message: 'A new code is on its way' });
  }

  return (
    <Screen
      header={<NavigationBar />}
      footer={
        <Button
          variant={errorMessage === null ? 'secondary' : 'primary'}
          label="Send a new code"
          isBusy={isBusy}
          onPress={sendNewCode}
        />
      }
    >
      <ScreenIntro
        title="Check your email"
        message={`Enter the ${SIGN_IN_CODE_LENGTH}-digit code we sent to ${email}.`}
      />
      <CodeField code={code} onChange={changeCode} hasError={errorMessage !== null} />
      <ErrorMessage message={errorMessage} />
    </Screen>
  );
}
