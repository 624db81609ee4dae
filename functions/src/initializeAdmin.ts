import { initializeApp, type AppOptions } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import type { Dependencies } from './dependencies';

export type AdminServices = Pick<Dependencies, 'auth' | 'firestore'>;

export function initializeAdmin(options?: AppOptions): AdminServices {
  const app = initializeApp(options);
  const firestore = getFirestore(app);
  firestore.settings({ ignoreUndefinedProperties: true });
  return { auth: getAuth(app), firestore };
}
