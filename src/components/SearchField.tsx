import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';

import { createStylesHook, useTheme } from '@/theme';
import { MAX_CHROME_FONT_SCALE } from '@/theme/textStyles';

import { Icon } from './Icon';
import { Row } from './Layout';
import { RoundIconButton } from './RoundIconButton';
import { Touchable } from './Touchable';

interface SearchFieldProps {
  /** Also the accessible name. */
  placeholder: string;
  query: string;
  onChange: (query: string) => void;
  filter?: { isActive: boolean; onPress: () => void };
}

export function SearchField({ placeholder, query, onChange, filter }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  return (
    <Row>
      <Row isFlexible style={[styles.surface, styles.search]}>
        <Icon name="search" />
        <TextInput
          aria-label={placeholder}
          placeholder={placeholder}
          placeholderTextColor={colors.secondaryText}
          selectionColor={colors.primary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          value={query}
          onChangeText={onChange}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          style={styles.input}
        />
        {query !== '' && (
          <RoundIconButton
            icon="close-circle"
            variant="plain"
            hue="neutral"
            label={t('common.clear')}
            onPress={() => onChange('')}
          />
        )}
      </Row>
      {filter && (
        <Touchable
          aria-label={t('common.filters')}
          aria-selected={filter.isActive}
          onPress={filter.onPress}
          style={[styles.surface, styles.filter, filter.isActive && styles.activeFilter]}
        >
          <Icon
            name={filter.isActive ? 'funnel' : 'funnel-outline'}
            color={filter.isActive ? 'primary' : 'text'}
          />
        </Touchable>
      )}
    </Row>
  );
}

const useStyles = createStylesHook(({ colors, radius, sizes, spacing, textStyles }) => ({
  surface: {
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  search: { minHeight: sizes.input, paddingLeft: spacing.lg },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    fontFamily: textStyles.input.fontFamily,
    fontSize: textStyles.input.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  filter: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  activeFilter: { borderColor: colors.primary, backgroundColor: colors.tint.primary },
}));
