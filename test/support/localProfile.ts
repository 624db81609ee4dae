import type { Profile } from '@/domain/commands/sessionCommands';

/** The signed-in user of a store that has no backend. */
export const LOCAL_PROFILE: Profile = {
  user: {
    id: 'worker',
    orgId: 'org',
    authSubject: 'worker',
    name: 'Jonas Weber',
    email: 'jonas@lindenhof.example',
    phone: null,
    role: 'worker',
    active: true,
    firstSignInAt: 0,
    deleted: false,
  },
  organization: {
    id: 'org',
    name: 'Lindenhof Housing',
    language: 'en',
    timeZone: 'Europe/Berlin',
    createdAt: 0,
    deleted: false,
  },
};
