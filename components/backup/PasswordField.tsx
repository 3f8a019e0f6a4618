import { useState } from 'react';
import { IconAction, TextField, type TextFieldProps } from '../kit';

export function PasswordField(field: TextFieldProps) {
  const [isShown, setShown] = useState(false);
  return (
    <TextField
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconAction
          icon={isShown ? 'eye-off-outline' : 'eye-outline'}
          label={`${isShown ? 'Hide' : 'Show'} ${field.label.toLowerCase()}`}
          colour="muted"
          onPress={() => setShown(!isShown)}
        />
      }
      {...field}
    />
  );
}
