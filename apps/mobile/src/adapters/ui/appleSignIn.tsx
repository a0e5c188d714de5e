import { invariant } from 'es-toolkit';
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
  signInAsync,
} from 'expo-apple-authentication';
import type { ReactNode } from 'react';

import type { AppleCredential, AppleSignIn } from '../../services/UiServices';
import { size } from '../../theme/tokens';
import { useThemeName } from '../../theme/useColors';

const BUTTON_STYLES = {
  dark: AppleAuthenticationButtonStyle.WHITE,
  light: AppleAuthenticationButtonStyle.BLACK,
};

function AppleButton({ onPress }: { onPress: () => void }): ReactNode {
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={BUTTON_STYLES[useThemeName()]}
      cornerRadius={size.buttonLarge / 2}
      style={{ height: size.buttonLarge }}
      onPress={onPress}
    />
  );
}

async function requestCredential(nonce: string): Promise<AppleCredential | null> {
  try {
    const { identityToken, authorizationCode } = await signInAsync({
      nonce,
      requestedScopes: [AppleAuthenticationScope.EMAIL],
    });
    invariant(
      identityToken && authorizationCode,
      'signInAsync returned no identityToken or authorizationCode',
    );
    return { identityToken, authorizationCode };
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED') {
      return null;
    }
    throw error;
  }
}

export const appleSignIn: AppleSignIn = { Button: AppleButton, requestCredential };
