import type { Language } from '@/domain/primitives';

import { auth } from './auth';
import { capture } from './capture';
import { common } from './common';
import { contacts } from './contacts';
import { defects } from './defects';
import { diagnostics } from './diagnostics';
import { forms } from './forms';
import { importing } from './importing';
import { messages } from './messages';
import { overview } from './overview';
import { processes } from './processes';
import { properties } from './properties';
import { reports } from './reports';
import { schedules } from './schedules';
import { settings } from './settings';
import { sync } from './sync';
import { tasks } from './tasks';
import { templates } from './templates';
import { terms } from './terms';
import { time } from './time';
import { users } from './users';

const GROUPS = {
  auth,
  capture,
  common,
  contacts,
  defects,
  diagnostics,
  forms,
  importing,
  messages,
  overview,
  processes,
  properties,
  reports,
  schedules,
  settings,
  sync,
  tasks,
  templates,
  terms,
  time,
  users,
};

export type Translation = { [Group in keyof typeof GROUPS]: (typeof GROUPS)[Group]['en'] };

export function getTranslation(language: Language): Translation {
  return Object.fromEntries(
    Object.entries(GROUPS).map(([name, group]) => [name, group[language]]),
  ) as Translation;
}
