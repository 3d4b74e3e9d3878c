import {
  CATEGORY_ICON_COLOR,
  FONT_SIZES,
  MAP_COLORS,
  SHAPE,
  SPACING,
  THEME_COLORS,
  type ThemeName,
} from '@lookabout/domain';
import {
  colorsTuple,
  createTheme,
  rem,
  type CSSVariablesResolver,
  type VariantColorsResolver,
} from '@mantine/core';

const TONES = ['primary', 'success', 'warning', 'error', 'secondary'];
const INPUT_COMPONENTS = ['NativeSelect', 'PasswordInput', 'TagsInput', 'Textarea', 'TextInput'];
const INPUT_PROPS = { size: 'md', inputWrapperOrder: ['label', 'input', 'error', 'description'] };
const TOUCH_TARGET_SIZE_PX = 44;

const resolveVariantColors: VariantColorsResolver = ({ color = 'primary', variant }) => {
  const tone = `var(--color-${color})`;
  const tint = `color-mix(in srgb, ${tone} 10%, var(--color-surface))`;
  const createBorder = (borderColor: string): string =>
    `${SHAPE.borderWidth}px solid ${borderColor}`;
  const subtle = {
    background: 'transparent',
    hover: tint,
    color: tone,
    border: createBorder('transparent'),
  };

  switch (variant) {
    case 'filled':
      return {
        ...subtle,
        background: tone,
        hover: `color-mix(in srgb, ${tone} 85%, var(--color-text))`,
        color: 'var(--color-on-primary)',
      };
    case 'outline':
      return { ...subtle, background: 'var(--color-surface)', border: createBorder(tone) };
    case 'default':
      return { ...subtle, background: 'var(--color-surface)', border: 'var(--border)' };
    case 'light':
      return { ...subtle, background: tint };
    default:
      return subtle;
  }
};

export const theme = createTheme({
  fontFamily: '"Space Grotesk Variable", system-ui, sans-serif',
  fontSizes: {
    xs: rem(FONT_SIZES.caption),
    sm: rem(FONT_SIZES.small),
    md: rem(FONT_SIZES.body),
    lg: rem(FONT_SIZES.heading),
    xl: rem(FONT_SIZES.title),
  },
  spacing: Object.fromEntries(Object.entries(SPACING).map(([name, size]) => [name, rem(size)])),
  radius: { sm: rem(SHAPE.smallRadius), md: rem(SHAPE.radius) },
  defaultRadius: 'md',
  colors: Object.fromEntries(TONES.map((tone) => [tone, colorsTuple(`var(--color-${tone})`)])),
  primaryColor: 'primary',
  variantColorResolver: resolveVariantColors,
  cursorType: 'pointer',
  respectReducedMotion: true,
  components: {
    ...Object.fromEntries(INPUT_COMPONENTS.map((name) => [name, { defaultProps: INPUT_PROPS }])),
    ActionIcon: { defaultProps: { size: TOUCH_TARGET_SIZE_PX, variant: 'subtle' } },
    Button: { defaultProps: { size: 'md', variant: 'filled' } },
    Checkbox: { defaultProps: { size: 'md', radius: 'sm', iconColor: 'var(--color-on-primary)' } },
    Modal: {
      defaultProps: {
        centered: true,
        padding: 'xl',
        closeButtonProps: { 'aria-label': 'Close', size: 'xl' },
      },
    },
    SegmentedControl: { defaultProps: { color: 'primary', withItemsBorders: false } },
    Select: {
      defaultProps: {
        ...INPUT_PROPS,
        searchable: true,
        allowDeselect: false,
        selectFirstOptionOnChange: true,
        nothingFoundMessage: 'Nothing matches',
      },
    },
  },
});

function getColorVariables(themeName: ThemeName): Record<string, string> {
  const colors = THEME_COLORS[themeName];
  return {
    '--color-background': colors.background,
    '--color-surface': colors.surface,
    '--color-border': colors.border,
    '--color-text': colors.text,
    '--color-secondary': colors.textSecondary,
    '--color-primary': colors.primary,
    '--color-on-primary': colors.onPrimary,
    '--color-emphasis-shadow': colors.emphasisShadow,
    '--color-card-shadow': colors.cardShadow,
    '--color-success': colors.success,
    '--color-warning': colors.warning,
    '--color-error': colors.error,
    '--color-land': MAP_COLORS[themeName].land,
    '--mantine-color-body': colors.surface,
    '--mantine-color-text': colors.text,
    '--mantine-color-dimmed': colors.textSecondary,
    '--mantine-color-placeholder': colors.textSecondary,
    '--mantine-color-error': colors.error,
    '--mantine-color-disabled': colors.background,
  };
}

export const resolveCssVariables: CSSVariablesResolver = () => ({
  variables: {
    '--border-width': `${SHAPE.borderWidth}px`,
    '--shadow-offset': `${SHAPE.shadowOffset}px ${SHAPE.shadowOffset}px`,
    '--font-size-display': rem(FONT_SIZES.display),
    '--touch-target-size': rem(TOUCH_TARGET_SIZE_PX),
    '--color-category-icon': CATEGORY_ICON_COLOR,
  },
  light: getColorVariables('light'),
  dark: getColorVariables('dark'),
});
