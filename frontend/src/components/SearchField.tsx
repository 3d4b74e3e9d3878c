import { FONT_SIZES, MAX_QUERY_LENGTH } from '@lookabout/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  CONTROL_HEIGHT,
  createCardStyle,
  FONTS,
  MAX_COMPACT_FONT_SCALE,
  MIN_TOUCH_SIZE,
  SPACING,
} from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';
import { createStylesHook } from '@/hooks/create-styles-hook';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface SearchFieldProps {
  query: string;
  placeholder: string;
  onChangeQuery: (query: string) => void;
  onSubmit?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({
  query,
  placeholder,
  onChangeQuery,
  onSubmit,
  style,
}: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, isFocused && styles.focusedField, style]}>
      <Icon name="magnify" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        value={query}
        onChangeText={onChangeQuery}
        onSubmitEditing={onSubmit}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        placeholder={placeholder}
        placeholderTextColor={theme.colors.textSecondary}
        keyboardAppearance={theme.name}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.input}
      />
      {query !== '' && (
        <Touchable
          aria-label={t('common.clearSearch')}
          onPress={() => onChangeQuery('')}
          style={styles.clearButton}
        >
          <Icon name="close-circle" color="textSecondary" />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: {
    ...createCardStyle(colors),
    height: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
  },
  focusedField: { borderColor: colors.primary },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 0,
    color: colors.text,
    fontFamily: FONTS.regular,
    fontSize: FONT_SIZES.body,
  },
  clearButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
