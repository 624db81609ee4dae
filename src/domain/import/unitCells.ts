import { normalizeSearchText } from '../searchText';
import { parseCellNumber } from './numberCells';

// Each parser returns null for text that it cannot read.

const GROUND_FLOOR_PATTERN = /^(eg|erdgeschoss|(hoch)?parterre|hp|g|gf|ground( floor)?)$/;
const UPPER_FLOOR_PATTERN = /^(og|obergeschoss|etage|stock|floor|level|(st|nd|rd|th)( floor)?)$/;
const BASEMENT_PATTERN = /^(ug|untergeschoss|kg|keller(geschoss)?|souterrain|basement)$/;

export function parseFloor(text: string): number | null {
  const floor = parseCellNumber(text);
  if (floor !== null) return floor;
  const digits = /\d+/.exec(text)?.[0];
  const words = normalizeSearchText(text.replace(/\d+/, ' '));
  if (BASEMENT_PATTERN.test(words)) return -Number(digits ?? 1);
  if (digits === undefined) return GROUND_FLOOR_PATTERN.test(words) ? 0 : null;
  if (!UPPER_FLOOR_PATTERN.test(words)) return null;
  return /(^| )-\d/.test(text) ? -Number(digits) : Number(digits);
}

const YES_PATTERN = /^(yes|y|true|ja|j|wahr|x|1)$/;
const NO_PATTERN = /^(no|n|false|nein|falsch|0)$/;
const OCCUPIED_PATTERN = /^(occupied|let|rented|vermietet|belegt|bewohnt)$/;
const VACANT_PATTERN = /^(vacant|empty|void|leer|leerstand|leerstehend|unvermietet|nicht vermietet)$/;

/** Rent rolls write such a word in place of the tenant's name. */
export function isVacancyWord(text: string): boolean {
  return VACANT_PATTERN.test(normalizeSearchText(text));
}

/** Returns whether the unit is occupied. `column` is what "yes" affirms. */
export function parseOccupancy(text: string, column: 'occupied' | 'vacant'): boolean | null {
  const word = normalizeSearchText(text);
  if (YES_PATTERN.test(word)) return column === 'occupied';
  if (NO_PATTERN.test(word)) return column === 'vacant';
  if (OCCUPIED_PATTERN.test(word)) return true;
  // "Frei" is also a surname, so it is no vacancy word in the tenant column.
  return VACANT_PATTERN.test(word) || word === 'frei' ? false : null;
}

const POSITION_PATTERN =
  /^((left|right|middle|centre|center|front|rear|links|rechts|mitte|vorne?|hinten|li|re|mi)( |$))+$/;

/** True for a label such as "left", which repeats on every floor. */
export function isPositionOnly(label: string): boolean {
  return POSITION_PATTERN.test(normalizeSearchText(label));
}
