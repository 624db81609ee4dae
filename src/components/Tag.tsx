import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Severity } from '@/domain/forms/values';
import type { ProcessStatus } from '@/domain/processes/process';
import { createStylesHook, useTheme } from '@/theme';
import { SEVERITY_APPEARANCES, STATUS_APPEARANCES, type IconName } from '@/theme/appearances';
import type { Hue } from '@/theme/colors';
import { MAX_CHROME_FONT_SCALE } from '@/theme/textStyles';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface TagProps {
  label: string;
  hue?: Hue;
  icon?: IconName;
}

export function Tag({ label, hue = 'neutral', icon }: TagProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.tag, { backgroundColor: colors.tint[hue] }]}>
      {icon && <Icon name={icon} size={13} color={hue} />}
      <AppText
        variant="caption"
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        color={hue}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

export function StatusTag({ status }: { status: ProcessStatus }): ReactElement {
  const { t } = useTranslation();
  return <Tag {...STATUS_APPEARANCES[status]} label={t(`terms.status.${status}`)} />;
}

export function SeverityTag({ severity }: { severity: Severity }): ReactElement {
  const { t } = useTranslation();
  return <Tag {...SEVERITY_APPEARANCES[severity]} label={t(`terms.severity.${severity}`)} />;
}

const useStyles = createStylesHook(({ radius, spacing }) => ({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
}));
