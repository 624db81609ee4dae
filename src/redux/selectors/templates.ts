import { createSelector } from '@reduxjs/toolkit';

import { listLatestVersions } from '@/domain/entities/template';

import { selectTemplateVersions } from './rows';

export const selectLatestTemplates = createSelector([selectTemplateVersions], listLatestVersions);
