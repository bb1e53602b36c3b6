import { TextInput, View } from 'react-native';
import { radii, sizes, spacing } from '../../styles/spacing';
import { createThemedStyles, useColors } from '../../styles/theme';
import { BAR_FONT_SCALE_LIMIT, typography } from '../../styles/typography';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

const MAXIMUM_QUERY_LENGTH = 80;

interface Props {
  accessibilityLabel: string;
  placeholder: string;
  value: string;
  onChangeText: (value: string) => void;
}

export const SearchField = ({ accessibilityLabel, ...inputProps }: Props) => {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.field}>
      <Icon name="magnify" color="textSecondary" />
      <TextInput
        {...inputProps}
        role="searchbox"
        aria-label={accessibilityLabel}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAXIMUM_QUERY_LENGTH}
        maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.primary}
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close"
          color="textSecondary"
          accessibilityLabel="Erase search"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
  input: {
    // A line height on an iOS TextInput pushes the text off center.
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingVertical: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.text,
  },
}));
