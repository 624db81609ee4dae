import type { Contact } from '@/domain/entities/contact';

import { seedRows } from '../../dev/seed/seedOrganization';
import { seedContact } from '../../dev/seed/seedRecords';
import type { SeededInspection } from './seedInspection';

/** Gives the process the tenant Greta Lindqvist and the owner Otto Brandt, and a contractor without an address. */
export async function seedProcessContacts(
  seeded: SeededInspection,
): Promise<Record<'tenant' | 'owner' | 'contractor', Contact>> {
  const [tenant, owner, contractor] = await Promise.all([
    seedContact(seeded),
    seedContact(seeded, {
      name: 'Otto Brandt',
      kind: 'owner',
      email: `otto@${seeded.organization.id}.example`,
    }),
    seedContact(seeded, { name: 'Kaya Plumbing', kind: 'contractor', email: null }),
  ]);
  await seedRows(seeded, 'processes', [
    { ...seeded.process, contactIds: [tenant.id, owner.id, contractor.id] },
  ]);
  return { tenant, owner, contractor };
}
