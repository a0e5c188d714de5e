import { useMutation } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { type ReactNode, useState } from 'react';

import { useAccountManager } from '../../account/AccountContext';
import { ApiError, type ApiErrorCode, getErrorCode } from '../../api/createApiClient';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ErrorMessage } from '../../components/ErrorMessage';
import { TextField } from '../../components/form/TextField';
import { useCloseScreen } from '../../components/screen/useCloseScreen';
import { Sheet, SheetMessage } from '../../components/sheet/Sheet';
import { useServices } from '../../services/ServicesContext';
import { useIsOnline } from '../../services/useIsOnline';
import { BillingNotice } from './BillingNotice';

const CONFIRMATION_WORD = 'DELETE';

const DEFAULT_ERROR_MESSAGE = 'Your account could not be deleted. Try again in a few minutes.';
const ERROR_MESSAGES: Partial<Record<ApiErrorCode, string>> = {
  unreachable: 'The deletion could not be confirmed. Check your connection, then try again.',
  unauthorized: 'You are signed out. Sign in again to delete your account.',
};

export function DeleteAccountSheet(): ReactNode {
  const closeSheet = useCloseScreen();
  const isOnline = useIsOnline();
  const { deleteAccount } = useAccountManager();
  const { playHaptic, reportError } = useServices();
  const [typedText, setTypedText] = useState('');
  const { mutate, isPending, error } = useMutation({
    mutationFn: deleteAccount,
    networkMode: 'always',
    onError(cause) {
      if (!(cause instanceof ApiError)) reportError(cause);
      playHaptic('error');
    },
  });
  const isConfirmed = typedText.trim().toUpperCase() === CONFIRMATION_WORD;
  const errorMessage = error && (ERROR_MESSAGES[getErrorCode(error)] ?? DEFAULT_ERROR_MESSAGE);

  return (
    <Sheet
      title="Delete your account?"
      onClose={closeSheet}
      footer={
        <>
          {!isOnline && (
            <Banner
              icon={CloudOff}
              title="Needs connection."
              message="Go online to delete your account."
            />
          )}
          <ErrorMessage message={errorMessage} />
          <Button
            variant="destructive"
            label="Delete account"
            isDisabled={!isConfirmed || !isOnline}
            isBusy={isPending}
            onPress={mutate}
          />
          <Button label="Keep my account" isDisabled={isPending} onPress={closeSheet} />
        </>
      }
    >
      <SheetMessage>
        This erases your workouts, meals, weigh-ins, sleep, chat and photos from this app. We keep
        no copy, so it can’t be undone.
      </SheetMessage>
      <BillingNotice />
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        value={typedText}
        onChangeText={setTypedText}
        editable={!isPending}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
    </Sheet>
  );
}
