import type { LinkedAssistant } from '@workout-meal-log/domain/assistant';
import { MS_PER_SECOND } from '@workout-meal-log/domain/dates';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';

import type { ApiErrorCode } from '../../api/createApiClient';
import { Button } from '../../components/Button';
import { useFormatter } from '../../formatting/FormatterContext';
import { useIsOnline } from '../../services/useIsOnline';
import { useNowMs } from '../../services/useNowMs';
import { CodeDisplay } from './CodeDisplay';
import { type ConnectCode, useConnectCode } from './useConnectCode';
import { useCopyText } from './useCopyText';

function describeError(errorCode: ApiErrorCode): string {
  return errorCode === 'rateLimited'
    ? 'You’ve asked for many codes. Try again in an hour.'
    : 'Couldn’t get a code. Try again.';
}

interface ConnectCodePanelProps {
  /** While it is `undefined` no code is offered, because its use could not be noticed. */
  assistants: LinkedAssistant[] | undefined;
}

export function ConnectCodePanel({ assistants }: ConnectCodePanelProps): ReactNode {
  const isOnline = useIsOnline();
  const { connectCode, isRequesting, errorCode, requestCode } = useConnectCode(assistants ?? []);

  const requestButton = (
    <Button
      label={connectCode ? 'Get a new code' : 'Get code'}
      isBusy={isRequesting}
      isDisabled={!isOnline || !assistants}
      onPress={requestCode}
    />
  );

  if (connectCode) return <IssuedCode {...connectCode} expiredAction={requestButton} />;
  return (
    <>
      <CodeDisplay
        caption="A code works once. Keep it to yourself."
        errorMessage={errorCode && describeError(errorCode)}
      />
      {requestButton}
    </>
  );
}

interface IssuedCodeProps extends ConnectCode {
  expiredAction: ReactNode;
}

function IssuedCode({ code, expiresAtMs, expiredAction }: IssuedCodeProps): ReactNode {
  const { formatStopwatch } = useFormatter();
  const copyText = useCopyText();
  const remainingSec = Math.ceil((expiresAtMs - useNowMs()) / MS_PER_SECOND);

  if (remainingSec <= 0) {
    return (
      <>
        <CodeDisplay caption="Your code has expired." />
        {expiredAction}
      </>
    );
  }
  return (
    <>
      <CodeDisplay code={code} caption={`Expires in ${formatStopwatch(remainingSec)}`} />
      <Button icon={Copy} label="Copy code" onPress={() => copyText(code, 'Code copied')} />
    </>
  );
}
