import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Layout';
import { RoundIconButton } from '@/components/RoundIconButton';
import { TextPromptDialog } from '@/components/TextPromptDialog';
import type { SectionDef } from '@/domain/forms/schema';
import { parseValue, sectionInstanceSchema } from '@/domain/forms/values';
import { useConfirm } from '@/hooks/useConfirm';
import { SIZES, SPACING } from '@/theme/spacing';

import { useAnswer, useFormController } from '../FormContext';

function InstanceButtons({ instanceKey }: { instanceKey: string }): ReactElement | null {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const [value, saveValue] = useAnswer(instanceKey);
  const [isRenaming, setIsRenaming] = useState(false);
  const instance = parseValue(sectionInstanceSchema, value);
  if (!instance) return null;
  const { name, sortOrder } = instance;

  function renameInstance(newName: string): void {
    setIsRenaming(false);
    if (newName !== name) saveValue({ name: newName, sortOrder });
  }

  async function removeInstance(): Promise<void> {
    const isConfirmed = await confirm({
      icon: 'trash-outline',
      hue: 'danger',
      title: t('forms.instances.confirmTitle', { name }),
      body: t('forms.instances.confirmBody'),
      confirmLabel: t('common.remove'),
    });
    if (isConfirmed) saveValue(null);
  }

  return (
    <Row style={styles.buttons}>
      <RoundIconButton
        icon="pencil-outline"
        variant="plain"
        hue="neutral"
        label={t('forms.instances.rename', { name })}
        onPress={() => setIsRenaming(true)}
      />
      <RoundIconButton
        icon="trash-outline"
        variant="plain"
        hue="neutral"
        label={t('forms.instances.remove', { name })}
        onPress={removeInstance}
      />
      {isRenaming && (
        <TextPromptDialog
          title={t('forms.instances.rename', { name })}
          inputLabel={t('forms.instances.name')}
          initialText={name}
          requiredMessage={t('common.required')}
          confirmLabel={t('common.save')}
          onConfirm={renameInstance}
          onCancel={() => setIsRenaming(false)}
        />
      )}
    </Row>
  );
}

export function CardHeader({
  cardKey,
  title,
  section,
}: {
  cardKey: string;
  title: string;
  section: SectionDef;
}): ReactElement {
  const { isReadOnly } = useFormController();
  return (
    <>
      <Row style={styles.titleRow}>
        <Column isFlexible>
          <AppText role="heading" variant="cardTitle">
            {title}
          </AppText>
        </Column>
        {section.isRepeatable && !isReadOnly && <InstanceButtons instanceKey={cardKey} />}
      </Row>
      {section.description && !section.isRepeatable ? (
        <AppText color="secondaryText" style={styles.description}>
          {section.description}
        </AppText>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  titleRow: { minHeight: SIZES.touchTarget },
  description: { paddingBottom: SPACING.sm },
  buttons: { gap: 0, marginRight: -SPACING.md },
});
