import type { ReactNode } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { View } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import { createThemedStyles, spacing } from '../design';
import { AppText } from './AppText';

interface FormTextFieldProps<Values extends FieldValues> extends Omit<
  TextInputProps,
  'label' | 'ref'
> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string | undefined>;
  label: string;
}

/** A labeled text input of a react-hook-form form, with its error beneath it. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  label,
  onChangeText,
  ...inputProps
}: FormTextFieldProps<Values>): ReactNode {
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name });
  return (
    <View style={styles.field}>
      <AppText variant="label" aria-hidden>
        {label}
      </AppText>
      <TextInput
        ref={field.ref}
        mode="outlined"
        accessibilityLabel={label}
        value={field.value}
        onChangeText={(text) => {
          field.onChange(text);
          onChangeText?.(text);
        }}
        onBlur={field.onBlur}
        error={fieldState.invalid}
        style={styles.input}
        contentStyle={inputProps.multiline && styles.multilineContent}
        {...inputProps}
      />
      {fieldState.error && (
        <AppText color="error" role="alert" aria-live="polite">
          {fieldState.error.message}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  field: { gap: 6 },
  input: { backgroundColor: palette.background },
  multilineContent: { minHeight: 96, paddingTop: spacing.md, paddingBottom: spacing.md },
}));
