import { useMemo, useState, type ReactElement } from 'react';

import { computeContentHash } from '@/domain/forms/contentHash';
import { useAppSelector } from '@/hooks/useStore';
import { selectFormValues } from '@/redux/selectors/processes';
import { selectChildRows } from '@/redux/selectors/rows';

import { FieldGate, type LoadedField } from '../FieldGate';
import { SignatureForm } from './SignatureForm';
import type { SignatureTarget } from './signatureThunks';
import { SigningSummary } from './SigningSummary';

/** The pad is available only while the form's content is the one that the signer saw in the summary. */
function SigningSteps(loaded: LoadedField): ReactElement {
  const { process, template } = loaded;
  const values = useAppSelector((state) => selectFormValues(state, process.id));
  const attachments = useAppSelector((state) => selectChildRows(state, 'attachments', process.id));
  const contentHash = useMemo(
    () => computeContentHash(template.schema, values, attachments),
    [template, values, attachments],
  );
  const [reviewedHash, setReviewedHash] = useState<string | null>(null);
  if (reviewedHash === contentHash) return <SignatureForm {...loaded} contentHash={contentHash} />;
  return (
    <SigningSummary
      {...loaded}
      hasChanged={reviewedHash !== null}
      onContinue={() => setReviewedHash(contentHash)}
    />
  );
}

export function SignatureScreen({ processId, valueKey }: SignatureTarget): ReactElement {
  return (
    <FieldGate processId={processId} valueKey={valueKey} attachmentKind="signature">
      {(loaded) => <SigningSteps {...loaded} />}
    </FieldGate>
  );
}
