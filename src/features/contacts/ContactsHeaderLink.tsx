import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Column } from '@/components/Layout';
import { Touchable } from '@/components/Touchable';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppSelector } from '@/hooks/useStore';
import { selectContacts } from '@/redux/selectors/rows';
import { createStylesHook } from '@/theme';
import { MAX_CHROME_FONT_SCALE } from '@/theme/textStyles';

/** Opens Contacts from the header of the Properties tab. */
export function ContactsHeaderLink(): ReactElement {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  const styles = useStyles();
  const contactCount = useAppSelector((state) => selectContacts(state).length);
  return (
    <Touchable
      aria-label={t('contacts.title')}
      onPress={() => router.navigate('/contacts')}
      style={styles.link}
    >
      <Icon name="people-outline" color="onHeader" />
      <Column isFlexible>
        <AppText variant="rowTitle" color="onHeader" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
          {t('contacts.title')}
        </AppText>
      </Column>
      {contactCount > 0 && (
        <AppText variant="label" color="onHeader" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
          {formatCount(contactCount)}
        </AppText>
      )}
      <Icon name="chevron-forward" size={18} color="onHeader" />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, radius, sizes, spacing }) => ({
  link: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.headerControl,
  },
}));
