import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { ChipGroup, ChoiceChip } from '@/components/ChoiceChip';
import { FieldError } from '@/components/FieldFrame';
import { Column } from '@/components/Layout';
import { TextPromptDialog } from '@/components/TextPromptDialog';
import type { SectionDef } from '@/domain/forms/schema';
import { MAX_SECTION_INSTANCE_COUNT } from '@/domain/limits';
import { createStylesHook } from '@/theme';

import { useFormController, useVisibleError } from '../FormContext';
import { useAppendChild } from '../useAppendChild';

interface RepeatableSectionProps {
  section: SectionDef;
  instanceCount: number;
}

export function RepeatableHeader({ section, instanceCount }: RepeatableSectionProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isReadOnly } = useFormController();
  const error = useVisibleError(null, section.key);
  return (
    <Column style={styles.header}>
      <AppText role="heading" variant="section">
        {section.title}
      </AppText>
      {section.description ? <AppText color="secondaryText">{section.description}</AppText> : null}
      {isReadOnly && instanceCount === 0 && (
        <AppText color="secondaryText">{t('forms.defects.none')}</AppText>
      )}
      <FieldError message={error} />
    </Column>
  );
}

/** Numbers a suggested name that is taken: "Bedroom", "Bedroom 2". */
function getUniqueName(name: string, takenNames: string[]): string {
  let uniqueName = name;
  for (let suffix = 2; takenNames.includes(uniqueName); suffix += 1) uniqueName = `${name} ${suffix}`;
  return uniqueName;
}

export function RepeatableFooter({ section, instanceCount }: RepeatableSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isReadOnly, getSnapshot } = useFormController();
  const appendInstance = useAppendChild(section.key, instanceCount, MAX_SECTION_INSTANCE_COUNT);
  const [isNaming, setIsNaming] = useState(false);
  const suggestedNames = section.instanceNames ?? [];
  const addLabel = t('forms.instances.add', { title: section.title });
  if (isReadOnly) return null;

  function addSuggestedInstance(name: string): void {
    const takenNames = getSnapshot().rows.flatMap((row) =>
      row.type === 'cardHeader' && row.section === section ? row.cardTitle : [],
    );
    appendInstance({ name: getUniqueName(name, takenNames) });
  }

  function addNamedInstance(name: string): void {
    setIsNaming(false);
    appendInstance({ name });
  }

  return (
    <Column gap="xs" style={styles.footer}>
      <AppText variant="label" color="primary">
        {addLabel}
      </AppText>
      <ChipGroup>
        {suggestedNames.map((name) => (
          <ChoiceChip
            key={name}
            role="button"
            icon="add"
            label={name}
            accessibilityLabel={t('forms.instances.addNamed', { name })}
            onPress={() => addSuggestedInstance(name)}
          />
        ))}
        <ChoiceChip
          role="button"
          icon="add"
          label={t(suggestedNames.length > 0 ? 'forms.instances.otherName' : 'common.add')}
          accessibilityLabel={addLabel}
          onPress={() => setIsNaming(true)}
        />
      </ChipGroup>
      {isNaming && (
        <TextPromptDialog
          title={addLabel}
          inputLabel={t('forms.instances.name')}
          requiredMessage={t('common.required')}
          confirmLabel={t('common.add')}
          onConfirm={addNamedInstance}
          onCancel={() => setIsNaming(false)}
        />
      )}
    </Column>
  );
}

const useStyles = createStylesHook(({ colors, radius, spacing }) => ({
  header: { paddingHorizontal: spacing.xs, paddingTop: spacing.sm, paddingBottom: spacing.md },
  footer: {
    marginBottom: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    backgroundColor: colors.card,
  },
}));
