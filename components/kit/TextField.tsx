import type { ReactNode, Ref } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { Txt } from './Txt';

/** Digits and separators, for dates and times. Android has no such keyboard but the dialler's. */
export const DIGIT_KEYS = Platform.OS === 'android' ? 'phone-pad' : 'numbers-and-punctuation';

export interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string | null;
  hint?: string;
  /** A control at the right end. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** A label above a grey field, with its error below. `className` lays out the whole. */
export function TextField({
  label,
  error,
  hint,
  trailing,
  className = '',
  ...input
}: TextFieldProps) {
  return (
    <View className={`gap-1 ${className}`}>
      <Txt kind="strong">{label}</Txt>
      <View
        className={`flex-row items-center rounded-xl border ${error ? 'border-bad bg-bad-tint' : 'border-field bg-field'}`}>
        <TextInput
          aria-label={label}
          placeholderTextColor={usePalette().muted}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          className={`min-w-0 flex-1 rounded-xl pl-3 text-base text-ink ${error ? 'bg-bad-tint' : 'bg-field'} ${trailing ? '' : 'pr-3'} ${input.multiline ? 'min-h-24 py-3' : 'min-h-12'}`}
          {...input}
        />
        {trailing}
      </View>
      {error || hint ? (
        <Txt role={error ? 'alert' : undefined} kind="small" colour={error ? 'bad' : 'muted'}>
          {error || hint}
        </Txt>
      ) : null}
    </View>
  );
}

interface FormProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** `DayField` for a date. */
  as?: (props: TextFieldProps) => ReactNode;
}

/** A field of a react-hook-form form. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  as: Field = TextField,
  ...rest
}: FormProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Field
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.message}
      {...rest}
    />
  );
}
