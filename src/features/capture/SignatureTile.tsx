import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { RoundIconButton } from '@/components/RoundIconButton';
import type { FieldDef } from '@/domain/forms/schema';
import { parseValue, signatureSchema, type Signature } from '@/domain/forms/values';
import { useConfirm } from '@/hooks/useConfirm';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectFormValues } from '@/redux/selectors/processes';
import { createStylesHook, LIGHT_THEME, ThemeContext } from '@/theme';

import { AddTile } from './AddTile';
import { MediaThumbnail } from './MediaThumbnail';
import { saveSignature, selectSignatureAttachment, type SignatureTarget } from './signature/signatureThunks';
import { UploadBadge } from './UploadBadge';

export interface SignatureTileProps extends SignatureTarget {
  field: FieldDef;
  isReadOnly: boolean;
}

/** The drawn signature, or the note on why there is none. */
function SignatureOutcome({
  target,
  signature,
}: {
  target: SignatureTarget;
  signature: Signature;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const attachment = useAppSelector((state) => selectSignatureAttachment(state, target));
  if (signature.outcome !== 'signed') {
    return (
      <Notice
        icon={signature.outcome === 'refused' ? 'hand-left-outline' : 'person-remove-outline'}
        hue="warning"
        title={t(`terms.signatureOutcome.${signature.outcome}`)}
        body={signature.note}
      />
    );
  }
  if (!attachment)
    return <Notice icon="cloud-offline-outline" hue="neutral" body={t('capture.photos.notOnDevice')} />;
  const name = t('capture.signature.image', { name: signature.signerName });
  return (
    <View>
      <ThemeContext value={LIGHT_THEME}>
        <MediaThumbnail media={attachment} label={name} contentFit="contain" style={styles.image} />
        <UploadBadge attachment={attachment} name={name} />
      </ThemeContext>
    </View>
  );
}

export function SignatureTile({
  processId,
  valueKey,
  field: { label },
  isReadOnly,
}: SignatureTileProps): ReactElement {
  const target = { processId, valueKey };
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const value = useAppSelector((state) => selectFormValues(state, processId)[valueKey]);
  const signature = parseValue(signatureSchema, value);

  function openSignatureScreen(): void {
    Keyboard.dismiss();
    router.navigate({ pathname: '/processes/[processId]/signature', params: target });
  }

  async function removeSignature({ signerName, outcome }: Signature): Promise<void> {
    const isSigned = outcome === 'signed';
    const isConfirmed = await confirm({
      icon: 'trash-outline',
      hue: 'danger',
      title: t(isSigned ? 'capture.signature.removeTitle' : 'capture.signature.removeNoteTitle'),
      body: t(isSigned ? 'capture.signature.removeBody' : 'capture.signature.removeNoteBody', {
        name: signerName,
      }),
      confirmLabel: t('common.remove'),
    });
    if (isConfirmed) await dispatch(saveSignature(target, null));
  }

  if (!signature) {
    if (isReadOnly)
      return (
        <AppText variant="input" color="secondaryText">
          {t('capture.signature.none')}
        </AppText>
      );
    return (
      <AddTile
        icon="create-outline"
        label={t('capture.signature.tapToSign')}
        accessibilityLabel={t('capture.signature.sign', { label })}
        onPress={openSignatureScreen}
      />
    );
  }
  return (
    <Column gap="sm">
      <SignatureOutcome target={target} signature={signature} />
      <Row gap="xs">
        <Column isFlexible>
          <AppText variant="rowTitle">{signature.signerName}</AppText>
          <AppText variant="caption" color="secondaryText">
            {signature.signerRole}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {formatDateTime(signature.signedAt)}
          </AppText>
        </Column>
        {!isReadOnly && (
          <>
            <RoundIconButton
              icon="create-outline"
              label={t('capture.signature.signAgain', { label })}
              onPress={openSignatureScreen}
            />
            <RoundIconButton
              icon="trash-outline"
              hue="danger"
              label={t('capture.signature.remove', { label })}
              onPress={() => removeSignature(signature)}
            />
          </>
        )}
      </Row>
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  // The PNG has a white background in both themes.
  image: {
    height: 128,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: LIGHT_THEME.colors.card,
  },
}));
