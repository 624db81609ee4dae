import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipGroup, ChoiceChip } from '@/components/ChoiceChip';
import { ControlledTextField } from '@/components/ControlledTextField';
import { SectionCard } from '@/components/SectionCard';

import type { SignatureFormValues } from './signatureFormSchema';
import type { Signer } from './signatureThunks';

const AS_USER_INPUT = { shouldDirty: true, shouldValidate: true };

interface SignerCardProps {
  form: UseFormReturn<SignatureFormValues>;
  candidates: readonly Signer[];
}

/** The signer's name and role, with a chip that fills both for each known person. */
export function SignerCard({
  form: { control, setValue, setFocus },
  candidates,
}: SignerCardProps): ReactElement {
  const { t } = useTranslation();
  const currentName = useWatch({ control, name: 'signerName' });

  function selectSigner({ signerName, signerRole }: Signer): void {
    setValue('signerName', signerName, AS_USER_INPUT);
    setValue('signerRole', signerRole, AS_USER_INPUT);
  }

  return (
    <SectionCard title={t('capture.signature.signer')} icon="person-outline">
      <ChipGroup role="radiogroup">
        {candidates.map((candidate, candidateIndex) => (
          <ChoiceChip
            key={candidateIndex}
            label={candidate.signerName}
            isSelected={candidate.signerName === currentName}
            onPress={() => selectSigner(candidate)}
          />
        ))}
      </ChipGroup>
      <ControlledTextField
        control={control}
        name="signerName"
        label={t('capture.signature.name')}
        isRequired
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('signerRole')}
      />
      <ControlledTextField
        control={control}
        name="signerRole"
        label={t('capture.signature.role')}
        isRequired
        returnKeyType="done"
      />
    </SectionCard>
  );
}
