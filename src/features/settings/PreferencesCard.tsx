import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldFrame } from '@/components/FieldFrame';
import { SectionCard } from '@/components/SectionCard';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import type { Preferences } from '@/redux/settingsSlice';
import { updateSettings } from '@/redux/settingsThunks';

const APPEARANCES = ['system', 'light', 'dark'] as const;
/** Each language has its own name, so that a user finds it while the app is in another one. */
const LANGUAGE_SEGMENTS = [
  { value: 'en', label: 'English' },
  { value: 'de', label: 'Deutsch' },
] as const;

export function PreferencesCard(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const preferences = useAppSelector((state) => state.settings.preferences);

  function updatePreferences(changes: Partial<Preferences>): Promise<void> {
    return dispatch(updateSettings({ preferences: { ...preferences, ...changes } }));
  }

  return (
    <SectionCard icon="color-palette-outline" title={t('settings.display.title')}>
      <FieldFrame label={t('settings.display.language')}>
        <SegmentedControl<Preferences['language']>
          segments={[
            {
              value: 'system',
              label: t('settings.display.system'),
              accessibilityLabel: t('settings.display.systemLanguage'),
            },
            ...LANGUAGE_SEGMENTS,
          ]}
          value={preferences.language}
          onChange={(language) => updatePreferences({ language })}
        />
      </FieldFrame>
      <FieldFrame label={t('settings.display.appearance')}>
        <SegmentedControl
          segments={APPEARANCES.map((value) => ({ value, label: t(`settings.display.${value}`) }))}
          value={preferences.appearance}
          onChange={(appearance) => updatePreferences({ appearance })}
        />
      </FieldFrame>
    </SectionCard>
  );
}
