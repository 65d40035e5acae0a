import { MAX_QUERY_LENGTH } from '@fernmile/contracts';
import { type ReactNode, useRef, useState } from 'react';
import { TextInput, View } from 'react-native';

import { AppIconButton, Icon } from '../../../shared/components';
import { createThemedStyles, radii, spacing, typography, usePalette } from '../../../shared/design';
import { SEARCH_FIELD_HEIGHT } from '../services/screenLayout';

interface SearchFieldProps {
  value: string;
  placeholder: string;
  accessibilityLabel: string;
  onChangeText: (text: string) => void;
  onSubmit?: () => void;
}

/** Takes the focus when it appears. */
export function SearchField({ onSubmit, ...inputProps }: SearchFieldProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, isFocused && styles.focusedField]}>
      <Icon name="magnify" color="textMuted" />
      <TextInput
        ref={inputRef}
        autoFocus
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={1.5}
        placeholderTextColor={palette.textMuted}
        cursorColor={palette.action}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        onSubmitEditing={() => onSubmit?.()}
        style={styles.input}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <AppIconButton
          icon="close"
          color="textMuted"
          accessibilityLabel="Clear search"
          onPress={() => {
            inputProps.onChangeText('');
            inputRef.current?.focus();
          }}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    height: SEARCH_FIELD_HEIGHT,
    paddingLeft: spacing.md,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: palette.divider,
    backgroundColor: palette.surface,
  },
  focusedField: { borderColor: palette.action },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: spacing.sm,
    paddingVertical: 0,
    fontSize: typography.bodyLarge.fontSize,
    color: palette.text,
    // The field's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
