import {
  type AndroidNativeProps,
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import { reportError } from '../reportError';

/**
 * Opens the system dialog once. The library's own component opens it again whenever a callback
 * changes, which resets the user's selection to `value`.
 */
export function AndroidPickerDialog(props: AndroidNativeProps): null {
  const { mode } = props;
  const readProps = useEffectEvent(() => props);

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...readProps(),
      onValueChange: (event, date) => readProps().onValueChange?.(event, date),
      onDismiss: () => readProps().onDismiss?.(),
      onError: reportError,
    });
    return () => void DateTimePickerAndroid.dismiss(mode).catch(reportError);
  }, [mode]);

  return null;
}
