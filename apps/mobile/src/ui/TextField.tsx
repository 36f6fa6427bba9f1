import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';

import { useAnnouncement } from './announcements';
import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';
import { useIsTextLarge } from './textSize';
import { createStyles, useTheme } from './theme';
import { radius, space, typography } from './tokens';

/** The counter appears once the text has reached this share of `characterLimit`. */
const COUNTER_THRESHOLD = 0.8;

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'maxLength'> {
  label: string;
  value: string;
  /** Keeps `label` as the accessible name only. */
  isLabelHidden?: boolean;
  /** Starts a multiline field one line high. */
  isCompact?: boolean;
  /** Shown at the start of the field, except at large text sizes. */
  icon?: IconComponent;
  hint?: string;
  error?: string | null;
  /** In code points. Longer text is kept and flagged, never cut: the caller refuses to save it. */
  characterLimit?: number;
  /** A unit shown at the end of the field, such as a currency code. */
  suffix?: string;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  isCompact = false,
  icon,
  hint,
  error,
  characterLimit = Infinity,
  suffix,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const isTextLarge = useIsTextLarge();
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = Array.from(inputProps.value).length;
  const isOverLimit = characterCount > characterLimit;
  const isCounterVisible = characterCount >= characterLimit * COUNTER_THRESHOLD;
  const message = error ?? hint;
  useAnnouncement(error ? `${label}: ${error}` : null);

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <AppText variant="label" color="textSecondary" style={styles.label}>
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.box,
          isFocused && styles.focusedBox,
          (Boolean(error) || isOverLimit) && styles.invalidBox,
        ]}
      >
        {icon && !isTextLarge && (
          <View style={styles.icon}>
            <Icon icon={icon} color="textSecondary" />
          </View>
        )}
        <TextInput
          aria-label={label}
          accessibilityHint={message}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accent}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && (isCompact ? styles.compactInput : styles.multilineInput),
          ]}
        />
        {suffix ? (
          <AppText color="textSecondary" style={styles.suffix}>
            {suffix}
          </AppText>
        ) : null}
      </View>
      {(Boolean(message) || isCounterVisible) && (
        <View style={styles.footer}>
          <AppText
            role={error ? 'alert' : undefined}
            variant="caption"
            color={error ? 'danger' : 'textSecondary'}
            style={styles.message}
          >
            {message}
          </AppText>
          {isCounterVisible && (
            <AppText variant="caption" color={isOverLimit ? 'danger' : 'textSecondary'} isTabular>
              {`${String(characterCount)} / ${String(characterLimit)}`}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  field: { gap: 6 },
  label: { paddingHorizontal: space.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focusedBox: {
    borderColor: colors.accent,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colors.accent,
  },
  invalidBox: { borderColor: colors.danger, outlineColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    // The surrounding box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: { minHeight: 96, maxHeight: 220, textAlignVertical: 'top' },
  compactInput: { maxHeight: 130 },
  icon: { marginStart: space.lg, marginEnd: -space.sm },
  suffix: { paddingEnd: space.lg },
  footer: { flexDirection: 'row', gap: space.md, paddingHorizontal: space.xs },
  message: { flex: 1 },
}));
