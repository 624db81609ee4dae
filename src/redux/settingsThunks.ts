import { writeSettings } from './persistence/settingsStorage';
import { settingsChanged, type DeviceSettings } from './settingsSlice';
import type { AppThunk } from './store';

export function updateSettings(changes: Partial<DeviceSettings>): AppThunk<Promise<void>> {
  return (dispatch, getState, { storage }) => {
    dispatch(settingsChanged(changes));
    return writeSettings(storage, getState().settings);
  };
}
