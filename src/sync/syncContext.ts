import type { User } from '@/domain/entities/user';
import type { RootState } from '@/redux/rootReducer';
import type { AppDispatch, ThunkServices } from '@/redux/store';

/** Passed to code that runs while no other sync work does. */
export interface SyncContext {
  dispatch: AppDispatch;
  getState: () => RootState;
  services: ThunkServices;
  user: User;
}
