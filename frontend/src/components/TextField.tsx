import { countCodePoints, FONT_SIZES } from '@lookabout/domain';
import { useState, type ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { CONTROL_HEIGHT, FONTS, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';
import { createStylesHook } from '@/hooks/create-styles-hook';
import { AppText } from './AppText';
import { Card } from './Card';

const MULTILINE_MIN_HEIGHT = 132;
const MULTILINE_MAX_HEIGHT = 220;

interface TextFieldProps<Values extends FieldValues> extends TextInputProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
  /** Shown while the form's resolver rejects the field. */
  errorMessage: string;
  /** Shows a counter. Longer text is kept, so that pasting loses nothing. */
  maxCodePointCount?: number;
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  errorMessage,
  maxCodePointCount,
  ...inputProps
}: TextFieldProps<Values>): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const length = countCodePoints(value);

  return (
    <View style={styles.field}>
      <AppText variant="smallStrong">{label}</AppText>
      <Card style={[isFocused && styles.focusedFrame, fieldState.invalid && styles.invalidFrame]}>
        <TextInput
          {...inputProps}
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur();
          }}
          placeholderTextColor={theme.colors.textSecondary}
          keyboardAppearance={theme.name}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
        />
      </Card>
      <View style={styles.footer}>
        {fieldState.invalid && (
          <AppText
            role="alert"
            aria-live="polite"
            variant="caption"
            color="error"
            style={styles.error}
          >
            {errorMessage}
          </AppText>
        )}
        {maxCodePointCount !== undefined && (
          <AppText variant="caption" color={length > maxCodePointCount ? 'error' : 'textSecondary'}>
            {t('common.characterCount', { length, maxLength: maxCodePointCount })}
          </AppText>
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: { gap: SPACING.sm },
  focusedFrame: { borderColor: colors.primary },
  invalidFrame: { borderColor: colors.error },
  input: {
    minHeight: CONTROL_HEIGHT,
    padding: SPACING.md,
    color: colors.text,
    fontFamily: FONTS.regular,
    fontSize: FONT_SIZES.body,
  },
  multilineInput: {
    minHeight: MULTILINE_MIN_HEIGHT,
    maxHeight: MULTILINE_MAX_HEIGHT,
    textAlignVertical: 'top',
  },
  footer: { flexDirection: 'row', justifyContent: 'flex-end', gap: SPACING.md },
  error: { flex: 1 },
}));
