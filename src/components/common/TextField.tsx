import { useContext, useRef, useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { radii, sizes, spacing } from '../../styles/spacing';
import { createThemedStyles, useColors } from '../../styles/theme';
import { typography } from '../../styles/typography';
import { AppText } from './AppText';
import { ErrorNotice } from './ErrorNotice';
import { RevealFieldContext } from './FormContent';

interface Props extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
  /** A control inside the field's trailing edge. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export const TextField = ({
  label,
  hint,
  error,
  trailing,
  ...inputProps
}: Props) => {
  const styles = useStyles();
  const colors = useColors();
  const revealField = useContext(RevealFieldContext);
  const fieldRef = useRef<View>(null);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      ref={fieldRef}
      collapsable={false}
      onLayout={() => isFocused && revealField(fieldRef.current)}
      style={styles.field}
    >
      <AppText variant="label" aria-hidden>
        {label}
      </AppText>
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
        ]}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          autoComplete="off"
          autoCorrect={false}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.primary}
          {...inputProps}
          onFocus={() => {
            setIsFocused(true);
            revealField(fieldRef.current);
          }}
          onBlur={() => {
            setIsFocused(false);
            revealField(null);
          }}
          style={styles.input}
        />
        {trailing}
      </View>
      {error !== undefined && <ErrorNotice message={error} />}
      {error === undefined && hint !== undefined && (
        <AppText variant="secondary" color="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  field: { gap: spacing.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.textSecondary,
    backgroundColor: colors.surface,
  },
  focused: {
    borderColor: colors.primary,
    boxShadow: `0 0 0 1.5px ${colors.primary}`,
  },
  invalid: {
    borderColor: colors.critical,
    boxShadow: `0 0 0 1px ${colors.critical}`,
  },
  input: {
    // A line height on an iOS TextInput pushes the text off center.
    fontFamily: typography.row.fontFamily,
    fontSize: typography.row.fontSize,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: 0,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
