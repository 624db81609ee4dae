import type { AdminServices } from '../../functions/src/initializeAdmin';
import { seedOrganization, type SeededOrganization } from './seedOrganization';

/** Creates an organization whose only user document is that of the admin, as after `create-organization`. */
export async function seedNewOrganization(admin: AdminServices): Promise<SeededOrganization> {
  const seeded = await seedOrganization(admin);
  const colleagues = Object.values(seeded.users).filter(({ role }) => role !== 'admin');
  await Promise.all(colleagues.map(({ id }) => seeded.database.getCollection('users').doc(id).delete()));
  return seeded;
}
