import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Composer } from 'react-native-gifted-chat';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/Layout';
import { RoundIconButton } from '@/components/RoundIconButton';
import { MAX_TEXT_LENGTH } from '@/domain/limits';
import { useDiscardPrompt } from '@/hooks/useDiscardPrompt';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useServices } from '@/services/ServicesContext';
import { createStylesHook, useTheme } from '@/theme';

import { saveMessageDraft, selectMessageDraft, sendMessageDraft } from '../messageDraft';
import { AddPhotoButton, ComposerPhotos } from './ComposerPhotos';

export interface MessageComposerProps {
  processId: string;
  onSent: () => void;
}

export function MessageComposer({ processId, onSent }: MessageComposerProps): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const { capture } = useServices();
  const dispatch = useAppDispatch();
  const text = useAppSelector((state) => selectMessageDraft(state, processId));
  const [photoUris, setPhotoUris] = useState<string[]>([]);
  // The text is kept as a draft, but the photos are temporary files.
  useDiscardPrompt(photoUris.length > 0);

  function removePhotos(removedUris: string[]): void {
    setPhotoUris((currentUris) => currentUris.filter((uri) => !removedUris.includes(uri)));
    for (const uri of removedUris) capture.deleteTemporaryImage(uri);
  }

  async function submitMessage(): Promise<void> {
    await dispatch(sendMessageDraft(processId, photoUris));
    removePhotos(photoUris);
    onSent();
  }

  return (
    <>
      {photoUris.length > 0 && (
        <ComposerPhotos photoUris={photoUris} onRemove={(uri) => removePhotos([uri])} />
      )}
      <Row gap="xs" style={styles.row}>
        <AddPhotoButton
          photoCount={photoUris.length}
          onAdd={(addedUris) => setPhotoUris((currentUris) => [...currentUris, ...addedUris])}
        />
        <Composer
          text={text}
          textInputProps={{
            accessibilityLabel: t('messages.composer.label'),
            placeholder: t('messages.composer.label'),
            placeholderTextColor: colors.secondaryText,
            selectionColor: colors.primary,
            keyboardAppearance: isDark ? 'dark' : 'light',
            maxLength: MAX_TEXT_LENGTH,
            onChangeText: (newText) => dispatch(saveMessageDraft(processId, newText)),
            style: styles.input,
          }}
        />
        <RoundIconButton
          icon="arrow-up"
          variant="filled"
          label={t('messages.composer.send')}
          isDisabled={text.trim() === '' && photoUris.length === 0}
          onPress={submitMessage}
        />
      </Row>
      {text.length >= MAX_TEXT_LENGTH && (
        <AppText role="alert" variant="caption" color="warning" isCentered>
          {t('common.lengthLimit', { maxLength: MAX_TEXT_LENGTH })}
        </AppText>
      )}
    </>
  );
}

const useStyles = createStylesHook(({ colors, sizes, spacing, textStyles }) => ({
  row: { alignItems: 'flex-end' },
  input: {
    minHeight: sizes.touchTarget,
    maxHeight: 3 * sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    borderRadius: sizes.touchTarget / 2,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.page,
    fontFamily: textStyles.input.fontFamily,
    color: colors.text,
  },
}));
