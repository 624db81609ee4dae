import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListHeading } from '@/components/CardList';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { ScrollBody } from '@/components/ScrollBody';
import { StackScreen } from '@/components/StackScreen';
import { listStarterTemplates, type StarterId } from '@/domain/templates/starters';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/services/ServicesContext';
import { KIND_APPEARANCES } from '@/theme/appearances';

import { RoleGate } from '../shell/RoleGate';

export function NewTemplateScreen(): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const [templateId] = useState(useServices().createId);

  function openBuilder(starter: StarterId | 'blank'): void {
    router.replace({ pathname: '/templates/[templateId]', params: { templateId, starter } });
  }

  return (
    <RoleGate minimumRole="admin">
      <StackScreen title={t('templates.newTemplate')}>
        <ScrollBody>
          <ListRow
            leading={<IconTile icon="add" hue="primary" />}
            title={t('templates.blank.title')}
            subtitle={t('templates.blank.body')}
            onPress={() => openBuilder('blank')}
          />
          <ListHeading title={t('templates.startersHeading')} />
          {listStarterTemplates(language).map(({ id, content }) => (
            <ListRow
              key={id}
              leading={<IconTile {...KIND_APPEARANCES[content.kind]} />}
              title={content.title}
              subtitle={t(`templates.starters.${id}`)}
              onPress={() => openBuilder(id)}
            />
          ))}
        </ScrollBody>
      </StackScreen>
    </RoleGate>
  );
}
