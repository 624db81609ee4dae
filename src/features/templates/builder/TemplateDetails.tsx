import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { SectionCard } from '@/components/SectionCard';
import { SelectField } from '@/components/SelectField';
import { SwitchRow } from '@/components/SwitchRow';
import { TextField } from '@/components/TextField';
import { PROCESS_KINDS } from '@/domain/entities/template';
import { useUserName } from '@/hooks/useUserName';
import { KIND_APPEARANCES } from '@/theme/appearances';

import { OfflineNotice } from '../../shell/OfflineNotice';
import { TemplateTags } from '../TemplateTags';
import type { TemplateEditor } from '../useTemplateEditor';

interface TemplateDetailsProps {
  editor: TemplateEditor;
  titleError: string | undefined;
}

/** The properties of the whole template, and what affects its publication. */
export function TemplateDetails({ editor, titleError }: TemplateDetailsProps): ReactElement {
  const { t } = useTranslation();
  const { content, latest, draft, updateContent } = editor;
  const publisherName = useUserName(latest?.publishedBy ?? null);
  return (
    <>
      {latest && draft && latest.version > draft.baseVersion && (
        <Notice
          icon="git-branch-outline"
          hue="warning"
          title={t('templates.outdated.title', { name: publisherName, version: latest.version })}
          body={t('templates.outdated.body')}
        />
      )}
      <OfflineNotice hue="navy" body={t('templates.offline')} />
      <SectionCard>
        <Row isWrapping>
          <TemplateTags latest={latest} draft={draft} />
        </Row>
        <TextField
          label={t('templates.details.title')}
          isRequired
          returnKeyType="done"
          value={content.title}
          error={titleError}
          onChangeText={(title) => updateContent({ title })}
        />
        <SelectField
          label={t('templates.details.kind')}
          isRequired
          options={PROCESS_KINDS.map((kind) => ({
            id: kind,
            label: t(`terms.kind.${kind}`),
            tile: KIND_APPEARANCES[kind],
          }))}
          selectedId={content.kind}
          onChange={(selectedId) =>
            updateContent({ kind: PROCESS_KINDS.find((kind) => kind === selectedId) ?? content.kind })
          }
        />
        <SwitchRow
          label={t('templates.details.gpsRequired')}
          hint={t('templates.details.gpsRequiredHint')}
          isOn={content.isGpsRequired}
          onChange={(isGpsRequired) => updateContent({ isGpsRequired })}
        />
      </SectionCard>
    </>
  );
}
