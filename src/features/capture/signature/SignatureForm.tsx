import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type Svg from 'react-native-svg';

import { ControlledTextField } from '@/components/ControlledTextField';
import { FieldError } from '@/components/FieldFrame';
import { PillButton } from '@/components/PillButton';
import { ScrollBody } from '@/components/ScrollBody';
import { SectionCard } from '@/components/SectionCard';
import { SegmentedControl } from '@/components/SegmentedControl';
import { goBack, StackScreen } from '@/components/StackScreen';
import { hasSignatureLength, type Stroke } from '@/domain/capture/strokes';
import { useDiscardPrompt } from '@/hooks/useDiscardPrompt';
import { useAppDispatch } from '@/hooks/useStore';
import { useServices } from '@/services/ServicesContext';

import type { LoadedField } from '../FieldGate';
import { NoSwipeBack } from '../NoSwipeBack';
import { createSignatureFormSchema, OUTCOMES, type SignatureFormValues } from './signatureFormSchema';
import { SignaturePad } from './SignaturePad';
import { saveSignature, type SignatureInput } from './signatureThunks';
import { SignerCard } from './SignerCard';
import { useSignerSuggestions } from './useSignerSuggestions';

export function SignatureForm({
  contentHash,
  ...loaded
}: LoadedField & { contentHash: string }): ReactElement {
  const { process, row } = loaded;
  const { t } = useTranslation();
  const { capture, haptics } = useServices();
  const dispatch = useAppDispatch();
  const { candidates, defaultSigner } = useSignerSuggestions(loaded);
  const form = useForm<SignatureFormValues>({
    resolver: zodResolver(createSignatureFormSchema(t)),
    defaultValues: {
      outcome: 'signed',
      signerName: defaultSigner.signerName,
      signerRole: defaultSigner.signerRole,
      note: '',
    },
  });
  const { control } = form;
  const { isDirty, isSubmitted } = useFormState({ control });
  const [selectedOutcome, signerName] = useWatch({ control, name: ['outcome', 'signerName'] });
  const [svg, setSvg] = useState<Svg | null>(null);
  const [strokes, setStrokes] = useState<readonly Stroke[]>([]);
  const [isDrawing, setIsDrawing] = useState(false);
  const { allowLeaving } = useDiscardPrompt(isDirty || strokes.length > 0);
  const isSigning = selectedOutcome === 'signed';
  const isDrawingMissing = isSigning && !hasSignatureLength(strokes);

  async function createInput({ outcome, note, ...signer }: SignatureFormValues): Promise<SignatureInput> {
    if (outcome !== 'signed') return { ...signer, outcome, note };
    if (!svg) throw new Error('SignaturePad must be mounted while outcome is signed');
    return { ...signer, outcome, contentHash, pngBase64: await capture.exportPng(svg) };
  }

  const submitForm = form.handleSubmit(async (formValues) => {
    if (isDrawingMissing) {
      haptics.play('error');
      return;
    }
    await dispatch(
      saveSignature({ processId: process.id, valueKey: row.key }, await createInput(formValues)),
    );
    haptics.play('success');
    allowLeaving();
    goBack();
  });

  return (
    <StackScreen
      title={row.label}
      subtitle={signerName.trim() || loaded.template.title}
      footer={
        <PillButton
          isFlexible
          label={t(isSigning ? 'capture.signature.save' : 'capture.signature.saveNote')}
          onPress={submitForm}
        />
      }
    >
      <NoSwipeBack />
      <ScrollBody scrollEnabled={!isDrawing}>
        {row.field.canDecline && (
          <SegmentedControl
            segments={OUTCOMES.map((value) => ({ value, label: t(`capture.signature.outcomes.${value}`) }))}
            value={selectedOutcome}
            onChange={(outcome) => form.setValue('outcome', outcome)}
          />
        )}
        {isSigning ? (
          <SectionCard
            title={t('capture.signature.title')}
            icon="create-outline"
            accessory={
              <PillButton
                isCompact
                variant="text"
                label={t('common.clear')}
                isDisabled={strokes.length === 0}
                onPress={() => setStrokes([])}
              />
            }
          >
            <SignaturePad
              svgRef={setSvg}
              strokes={strokes}
              onStrokesChange={setStrokes}
              onDrawingChange={setIsDrawing}
            />
            <FieldError
              message={isSubmitted && isDrawingMissing ? t('capture.signature.padRequired') : undefined}
            />
          </SectionCard>
        ) : (
          <SectionCard title={t(`terms.signatureOutcome.${selectedOutcome}`)} icon="document-text-outline">
            <ControlledTextField
              control={control}
              name="note"
              label={t('capture.signature.note')}
              placeholder={t(`capture.signature.notePlaceholders.${selectedOutcome}`)}
              isRequired
              multiline
            />
          </SectionCard>
        )}
        <SignerCard form={form} candidates={candidates} />
      </ScrollBody>
    </StackScreen>
  );
}
