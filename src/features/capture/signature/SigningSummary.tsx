import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { PillButton } from '@/components/PillButton';
import { SectionCard } from '@/components/SectionCard';
import { goBack, StackScreen } from '@/components/StackScreen';
import type { FormSchema } from '@/domain/forms/schema';
import { useAppSelector } from '@/hooks/useStore';
import { selectFormValues, selectSiteLabel } from '@/redux/selectors/processes';
import { KIND_APPEARANCES } from '@/theme/appearances';
import { SPACING } from '@/theme/spacing';

import { FindingsCard } from '../../forms/FindingsCard';
import { useSnapshot } from '../../forms/FormContext';
import { FormHost } from '../../forms/FormHost';
import { FormList } from '../../forms/FormList';
import type { FormSource } from '../../forms/formSnapshot';
import { PreviousConditionNotice } from '../../previousCondition/PreviousAnswers';
import type { LoadedField } from '../FieldGate';

interface SigningSummaryProps extends LoadedField {
  /** The content changed, by sync, after the signer had continued. */
  hasChanged: boolean;
  onContinue: () => void;
}

/** A section of signatures stays if it has a description, which is the declaration that the signer confirms. */
function omitSignatureFields({ sections }: FormSchema): FormSchema {
  return {
    sections: sections
      .map((section) => ({ ...section, fields: section.fields.filter(({ type }) => type !== 'signature') }))
      .filter(
        ({ fields, description, isRepeatable }) => fields.length > 0 || Boolean(description) || isRepeatable,
      ),
  };
}

function SummaryHeader({ process, template, hasChanged }: SigningSummaryProps): ReactElement {
  const { t } = useTranslation();
  const siteLabel = useAppSelector((state) => selectSiteLabel(state, process));
  const errorCount = useSnapshot(({ errors }) => errors.size);
  return (
    <Column gap="md" style={styles.header}>
      <SectionCard isRaised>
        <Row gap="md">
          <IconTile {...KIND_APPEARANCES[template.kind]} />
          <Column isFlexible>
            <AppText variant="rowTitle">{template.title}</AppText>
            <AppText color="secondaryText">{siteLabel}</AppText>
          </Column>
        </Row>
        <AppText>{t('capture.signature.summaryBody')}</AppText>
      </SectionCard>
      {hasChanged && (
        <Notice
          icon="sync-outline"
          hue="warning"
          title={t('capture.signature.changedTitle')}
          body={t('capture.signature.changedBody')}
        />
      )}
      {errorCount > 0 && (
        <Notice
          icon="alert-circle-outline"
          hue="warning"
          title={t('capture.signature.incompleteTitle', { count: errorCount })}
          body={t('capture.signature.incompleteBody')}
        />
      )}
      <FindingsCard process={process} />
      <PreviousConditionNotice />
    </Column>
  );
}

/** While answers are missing, the main action returns to the form. */
function SummaryButtons({ onContinue }: Pick<SigningSummaryProps, 'onContinue'>): ReactElement {
  const { t } = useTranslation();
  const isComplete = useSnapshot(({ errors }) => errors.size === 0);
  if (isComplete)
    return <PillButton isFlexible label={t('capture.signature.continue')} onPress={onContinue} />;
  return (
    <>
      <PillButton
        isFlexible
        variant="outlined"
        label={t('capture.signature.continueIncomplete')}
        onPress={onContinue}
      />
      <PillButton isFlexible label={t('capture.signature.backToForm')} onPress={goBack} />
    </>
  );
}

/** Everything that the content hash covers, read-only, with the defects first. */
export function SigningSummary(summaryProps: SigningSummaryProps): ReactElement {
  const { process, template, row, onContinue } = summaryProps;
  const processId = process.id;
  const { t } = useTranslation();
  const source = useMemo(
    (): FormSource => ({
      template: { ...template, schema: omitSignatureFields(template.schema) },
      processId,
      isReadOnly: true,
      selectValues: (state) => selectFormValues(state, processId),
      saveValues: () => undefined,
    }),
    [template, processId],
  );
  return (
    <FormHost source={source}>
      <StackScreen
        hasOverlap
        title={t('capture.signature.summaryTitle')}
        subtitle={row.label}
        footer={<SummaryButtons onContinue={onContinue} />}
      >
        <FormList header={<SummaryHeader {...summaryProps} />} />
      </StackScreen>
    </FormHost>
  );
}

const styles = StyleSheet.create({ header: { paddingVertical: SPACING.md } });
