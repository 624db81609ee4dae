import isEqual from 'lodash.isequal';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { Column, Row } from '@/components/Layout';
import { PillButton } from '@/components/PillButton';
import { RoundIconButton } from '@/components/RoundIconButton';
import { goBack } from '@/components/StackScreen';
import { TextField } from '@/components/TextField';
import { NO_EDIT, rotateEdit } from '@/domain/capture/photoEdit';
import type { Attachment } from '@/domain/entities/attachment';
import { useDiscardPrompt } from '@/hooks/useDiscardPrompt';
import { useMediaUri } from '@/hooks/useMediaUri';
import { useAppDispatch, useAppStore } from '@/hooks/useStore';
import { selectRow } from '@/redux/selectors/rows';
import { SPACING } from '@/theme/spacing';

import { useSignatureGuard } from '../../forms/useSignatureGuard';
import { DarkScreen } from '../DarkScreen';
import { FieldGate } from '../FieldGate';
import { NoSwipeBack } from '../NoSwipeBack';
import { PhotoPlaceholder } from '../PhotoPlaceholder';
import { savePhotoChanges } from '../photoThunks';
import { CropArea } from './CropArea';

function PhotoEditor({ photo }: { photo: Attachment }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const runEdit = useSignatureGuard(photo.processId);
  const file = useMediaUri(photo);
  const [edit, setEdit] = useState(NO_EDIT);
  const [captionText, setCaptionText] = useState(photo.caption ?? '');
  const caption = captionText.trim() || null;
  const isImageEdited = !isEqual(edit, NO_EDIT);
  const hasChanges = isImageEdited || caption !== photo.caption;
  const { allowLeaving } = useDiscardPrompt(hasChanges);

  async function saveChanges(): Promise<void> {
    await dispatch(savePhotoChanges(photo, { edit, caption }));
    allowLeaving();
    goBack();
  }

  return (
    <DarkScreen
      title={t('capture.photos.edit')}
      subtitle={t('capture.editor.hint')}
      onClose={goBack}
      headerAction={
        <RoundIconButton
          icon="arrow-undo-outline"
          hue="neutral"
          label={t('common.reset')}
          isDisabled={!isImageEdited}
          onPress={() => setEdit(NO_EDIT)}
        />
      }
    >
      <NoSwipeBack />
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        {file.status === 'ready' ? (
          <CropArea
            uri={file.uri}
            edit={edit}
            onCropChange={(updateCrop) =>
              setEdit((current) => ({ ...current, crop: updateCrop(current.crop) }))
            }
          />
        ) : (
          <PhotoPlaceholder status={file.status} />
        )}
        <Column gap="md" style={styles.controls}>
          <TextField
            label={t('capture.editor.caption')}
            placeholder={t('capture.editor.captionPlaceholder')}
            returnKeyType="done"
            value={captionText}
            onChangeText={setCaptionText}
          />
          <Row isWrapping>
            <PillButton
              isFlexible
              variant="tinted"
              hue="neutral"
              icon="refresh"
              label={t('capture.editor.rotate')}
              isDisabled={file.status !== 'ready'}
              onPress={() => setEdit(rotateEdit)}
            />
            <PillButton
              isFlexible
              label={t('common.save')}
              onPress={hasChanges ? () => runEdit(saveChanges) : goBack}
            />
          </Row>
        </Column>
      </KeyboardAvoidingView>
    </DarkScreen>
  );
}

export function PhotoEditorScreen({
  processId,
  attachmentId,
}: {
  processId: string;
  attachmentId: string;
}): ReactElement {
  const store = useAppStore();
  // Read once, because saving removes this attachment while the screen is still visible.
  const [photo] = useState(() => selectRow(store.getState(), 'attachments', attachmentId, processId));
  return (
    <FieldGate processId={processId} valueKey={photo?.fieldKey} attachmentKind="photo">
      {() => photo && <PhotoEditor photo={photo} />}
    </FieldGate>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  controls: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
