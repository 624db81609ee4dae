import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';

import { CardList, ListHeading } from '@/components/CardList';
import { Column, Row } from '@/components/Layout';
import { PillButton } from '@/components/PillButton';
import { RoundIconButton } from '@/components/RoundIconButton';
import { StackScreen } from '@/components/StackScreen';
import { validateTemplate } from '@/domain/templates/validateTemplate';

import { SessionNotice } from '../../shell/SessionNotice';
import { TemplateGate } from '../TemplateGate';
import { formatSchemaSize, formatTemplateError, formatTemplateTitle } from '../templateTexts';
import type { TemplateEditor, TemplateRouteParams } from '../useTemplateEditor';
import { listOutlineRows, type OutlineRow } from './outlineRows';
import { OutlineRowView } from './OutlineRowView';
import { PublishButton } from './PublishButton';
import { RowSheet } from './RowSheet';
import { TemplateDetails } from './TemplateDetails';
import { TemplateMenu } from './TemplateMenu';

function TemplateBuilder({ editor }: { editor: TemplateEditor }): ReactElement {
  const { t } = useTranslation();
  const { content, openScreen } = editor;
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlashListRef<OutlineRow>>(null);
  const [isReordering, setIsReordering] = useState(false);
  const [isTitleValidated, setIsTitleValidated] = useState(false);
  const [sheetRowKey, setSheetRowKey] = useState<string | null>(null);
  const errors = useMemo(() => validateTemplate(content), [content]);
  const rows = useMemo(() => listOutlineRows(content.schema, errors), [content, errors]);
  const sheetRow = rows.find(({ key }) => key === sheetRowKey);
  const canReorder = rows.some((row) => row.type !== 'sectionFooter' && row.canMoveUp);
  const hasTitleError =
    isTitleValidated && errors.some(({ code, section }) => code === 'name_required' && !section);

  function showDetails(): void {
    setIsTitleValidated(true);
    listRef.current?.scrollToTop({ animated: !isMotionReduced });
  }

  const header = (
    <Column gap="md">
      <TemplateDetails
        editor={editor}
        titleError={hasTitleError ? formatTemplateError(t, 'name_required') : undefined}
      />
      <Row>
        <Column isFlexible>
          <ListHeading title={formatSchemaSize(t, content.schema)} />
        </Column>
        {canReorder && (
          <RoundIconButton
            icon="swap-vertical"
            variant={isReordering ? 'filled' : 'tinted'}
            label={t('templates.reorder')}
            onPress={() => setIsReordering(!isReordering)}
          />
        )}
      </Row>
    </Column>
  );
  const footer = isReordering ? (
    <PillButton isFlexible icon="checkmark" label={t('common.done')} onPress={() => setIsReordering(false)} />
  ) : (
    <>
      <PillButton
        variant="tinted"
        label={t('templates.preview.action')}
        onPress={() => openScreen('preview')}
      />
      <PublishButton editor={editor} errors={errors} onShowDetails={showDetails} />
    </>
  );
  return (
    <StackScreen
      title={t('templates.builderTitle')}
      subtitle={formatTemplateTitle(t, content)}
      headerActions={<TemplateMenu editor={editor} />}
      footer={footer}
    >
      <SessionNotice />
      <CardList
        ref={listRef}
        data={rows}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        renderItem={({ item }) => (
          <OutlineRowView
            row={item}
            editor={editor}
            isReordering={isReordering}
            onOpenSheet={() => setSheetRowKey(item.key)}
          />
        )}
        ItemSeparatorComponent={null}
        ListHeaderComponent={header}
        ListFooterComponent={
          <PillButton
            variant="outlined"
            icon="add"
            label={t('templates.section.add')}
            onPress={() => openScreen('section')}
          />
        }
      />
      {sheetRow && (
        <RowSheet
          row={sheetRow}
          editor={editor}
          onReorder={() => setIsReordering(true)}
          onClose={() => setSheetRowKey(null)}
        />
      )}
    </StackScreen>
  );
}

export function TemplateBuilderScreen(params: TemplateRouteParams): ReactElement {
  return <TemplateGate {...params}>{(editor) => <TemplateBuilder editor={editor} />}</TemplateGate>;
}
