import { getChildKey, getParentKey } from '../forms/valueKeys';
import { defectCheckSchema, parseValue, type DefectCheck, type FormValues } from '../forms/values';

/** No template can produce a value key that ends with the separator. */
const PARENT_KEY = 'openDefects.';

export function getDefectCheckKey(defectId: string): string {
  return getChildKey(PARENT_KEY, defectId);
}

/** Returns the "Still there" and "Fixed" answers, ordered by value key. */
export function listDefectChecks(values: FormValues): (DefectCheck & { valueKey: string })[] {
  return Object.keys(values)
    .filter((valueKey) => getParentKey(valueKey) === PARENT_KEY)
    .sort()
    .flatMap((valueKey) => {
      const check = parseValue(defectCheckSchema, values[valueKey]);
      return check ? [{ ...check, valueKey }] : [];
    });
}

export function isReportedFixed(values: FormValues, defectId: string): boolean {
  return parseValue(defectCheckSchema, values[getDefectCheckKey(defectId)])?.outcome === 'fixed';
}
