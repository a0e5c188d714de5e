import { textSchema } from '@workout-meal-log/domain/fields';
import { type ReactNode, useState } from 'react';

import { TextField, type TextFieldProps } from '../../../components/form/TextField';

interface NotesFieldProps extends Pick<TextFieldProps, 'label' | 'placeholder' | 'ref'> {
  value: string;
  /** Called on every keystroke, and only with text that the log can store. */
  onChange: (notes: string) => void;
}

export function NotesField({ onChange, ...props }: NotesFieldProps): ReactNode {
  const [errorMessage, setErrorMessage] = useState<string>();

  function changeText(text: string): void {
    const { error } = textSchema.safeParse(text);
    setErrorMessage(error?.issues[0]?.message);
    if (!error) onChange(text);
  }

  return <TextField multiline onChangeText={changeText} errorMessage={errorMessage} {...props} />;
}
