import { connectAdmin } from '../../dev/backend/connectAdmin';

/** Admin access to the emulators. Tests isolate themselves by seeding their own organization. */
export const admin = connectAdmin();

afterAll(() => admin.firestore.terminate());
