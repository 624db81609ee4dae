import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Column } from '@/components/Layout';
import { Touchable } from '@/components/Touchable';
import { ROLES, type Role } from '@/domain/entities/user';
import { createStylesHook } from '@/theme';

import { ROLE_APPEARANCES } from './UserTags';

interface RolePickerProps {
  selectedRole: Role;
  onChange: (role: Role) => void;
  isLocked: boolean;
}

export function RolePicker({ selectedRole, onChange, isLocked }: RolePickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column role="radiogroup" aria-label={t('users.role')} gap="sm">
      {ROLES.map((role) => {
        const isSelected = role === selectedRole;
        return (
          <Touchable
            key={role}
            role="radio"
            aria-label={t(`terms.role.${role}`)}
            accessibilityHint={t(`users.roleDescriptions.${role}`)}
            aria-checked={isSelected}
            disabled={isLocked && !isSelected}
            onPress={() => onChange(role)}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <IconTile {...ROLE_APPEARANCES[role]} />
            <Column isFlexible>
              <AppText variant="rowTitle">{t(`terms.role.${role}`)}</AppText>
              <AppText color="secondaryText">{t(`users.roleDescriptions.${role}`)}</AppText>
            </Column>
            <Icon
              name={isSelected ? 'radio-button-on' : 'radio-button-off'}
              size={24}
              color={isSelected ? 'primary' : 'secondaryText'}
            />
          </Touchable>
        );
      })}
    </Column>
  );
}

const useStyles = createStylesHook(({ colors, radius, spacing }) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderColor: colors.divider,
  },
  selectedOption: { borderColor: colors.primary },
}));
