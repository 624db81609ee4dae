import type { Contact } from '@/domain/entities/contact';
import type { Process } from '@/domain/processes/process';
import { rowsPulled } from '@/redux/database/actions';
import { writeSettings } from '@/redux/persistence/settingsStorage';
import { DEFAULT_SETTINGS } from '@/redux/settingsSlice';
import type { KeyValueStorage } from '@/services/storage';
import { openSession } from '@/sync/session';

import { createTestProcess } from './domainFactories';
import { LOCAL_PROFILE } from './localProfile';
import { TestClient } from './testClient';
import { createTestDevice } from './testDevice';

export const LOCAL_KEY_PREFIX = 'keyround:users:worker:';

export function createStartedProcess(id: string): Process {
  return createTestProcess({ id, status: 'in_progress' });
}

export function createContact(id: string): Contact {
  return {
    id,
    orgId: 'org',
    propertyId: null,
    unitId: null,
    name: 'Greta Lindqvist',
    kind: 'tenant',
    phone: '+49 30 23125 101',
    email: 'greta@lindenhof.example',
    updatedAt: 0,
    deleted: false,
  };
}

/** Returns a client that needs no backend. Its user is the assignee of a process with the ID `process`. */
export async function createLocalClient(storage?: KeyValueStorage): Promise<TestClient> {
  const device = Object.assign(createTestDevice(), storage && { storage });
  await writeSettings(device.storage, { ...DEFAULT_SETTINGS, profile: LOCAL_PROFILE });
  const client = new TestClient(device, await openSession(device));
  client.dispatch(rowsPulled({ table: 'processes', rows: [createStartedProcess('process')] }));
  await client.session.persistence.waitUntilStored();
  return client;
}
