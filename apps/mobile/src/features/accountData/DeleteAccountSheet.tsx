import CloudOff from 'lucide-react-native/icons/cloud-off';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ErrorMessage } from '../../components/ErrorMessage';
import { TextField } from '../../components/form/TextField';
import { useCloseScreen } from '../../components/screen/useCloseScreen';
import { Sheet, SheetMessage } from '../../components/sheet/Sheet';
import { useIsOnline } from '../../services/useIsOnline';
import { spacing } from '../../theme/tokens';
import { BillingNotice } from './BillingNotice';
import { useDeleteAccount } from './useDeleteAccount';

const CONFIRMATION_WORD = 'DELETE';

export function DeleteAccountSheet(): ReactNode {
  const closeSheet = useCloseScreen();
  const isOnline = useIsOnline();
  const [typedText, setTypedText] = useState('');
  const { deleteAccount, isPending, errorMessage } = useDeleteAccount();
  const isConfirmed = typedText.trim().toUpperCase() === CONFIRMATION_WORD;

  return (
    <Sheet
      title="Delete your account?"
      onClose={closeSheet}
      footer={
        <>
          {/* In the footer, the field stays above the keyboard when the message scrolls. */}
          <View style={styles.field}>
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
          </View>
          {!isOnline && (
            <Banner icon={CloudOff} title="Needs connection." message="Go online to delete." />
          )}
          <ErrorMessage message={errorMessage} />
          <Button
            variant="destructive"
            label="Delete account"
            isDisabled={!isConfirmed || !isOnline}
            isBusy={isPending}
            onPress={deleteAccount}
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
    </Sheet>
  );
}

const styles = StyleSheet.create({ field: { marginBottom: spacing.md } });
