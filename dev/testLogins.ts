import type { Role } from '@/domain/entities/user';

/** E-mail domain of the company that `npm run dev` seeds. Each test seeds its own under a random domain. */
export const DEMO_DOMAIN = 'lindenhof.example';
export const TEST_PASSWORD = 'keyround-dev';

export const TEST_LOGINS = {
  worker: { name: 'Jonas Weber', localPart: 'jonas', role: 'worker' },
  secondWorker: { name: 'Aylin Demir', localPart: 'aylin', role: 'worker' },
  manager: { name: 'Miriam Schuster', localPart: 'miriam', role: 'manager' },
  admin: { name: 'Daniel Hartmann', localPart: 'daniel', role: 'admin' },
} satisfies Record<string, { name: string; localPart: string; role: Role }>;

export type LoginName = keyof typeof TEST_LOGINS;
