/*
 * A list is never one value, because concurrent additions would overwrite each other. Each element has its
 * own value key instead:
 *
 *   field                  <fieldKey>
 *   section instance       <sectionKey>.<instanceId>
 *   field of an instance   <sectionKey>.<instanceId>.<fieldKey>
 *   checklist item         <value key of the field>.<itemIndex>
 *   defect row             <value key of the field>.<rowId>
 */

const SEPARATOR = '.';

export function getChildKey(parentKey: string, childId: string | number): string {
  return `${parentKey}${SEPARATOR}${childId}`;
}

/** Returns null for a top-level key. */
export function getParentKey(valueKey: string): string | null {
  const separatorIndex = valueKey.lastIndexOf(SEPARATOR);
  return separatorIndex === -1 ? null : valueKey.slice(0, separatorIndex);
}
