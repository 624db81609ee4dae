import { normalizeSerialNumber, type Meter, type MeterIdentity } from '@/domain/entities/meter';
import { listVisibleFields } from '@/domain/forms/resolveForm';
import { meterReadingSchema, parseValue } from '@/domain/forms/values';
import type { Process } from '@/domain/processes/process';

import { computeSha256 } from '../computeSha256';
import type { PreparedWrites, ProcessTransaction } from './processTransaction';
import type { FormContent } from './readFormContent';

export function getMeterId(site: Pick<Process, 'propertyId' | 'unitId'>, identity: MeterIdentity): string {
  const parts = [
    site.propertyId,
    site.unitId,
    identity.meterType,
    normalizeSerialNumber(identity.serialNumber),
  ];
  return computeSha256(JSON.stringify(parts)).slice(0, 32);
}

/** Records the readings of an approved process, unless a later submission has already been approved. */
export function prepareMeterReadings(
  { context, transaction, process }: ProcessTransaction,
  { template, values, meters }: FormContent,
): PreparedWrites {
  const { id: processId, propertyId, unitId } = process;
  const readAt = process.submittedAt ?? process.updatedAt;
  const readMeters = listVisibleFields(template.schema, values).flatMap(({ field, valueKey }): Meter[] => {
    const answer = field.type === 'meter_reading' ? parseValue(meterReadingSchema, values[valueKey]) : null;
    if (typeof answer?.reading !== 'number') return [];
    const { meterType, serialNumber, reading } = answer;
    const id = getMeterId(process, answer);
    if (meters.some((meter) => meter.id === id && meter.readAt > readAt)) return [];
    return [{ id, propertyId, unitId, meterType, serialNumber, reading, readAt, processId, deleted: false }];
  });
  return () => {
    for (const meter of readMeters)
      transaction.set(context.database.getCollection('meters').doc(meter.id), meter);
  };
}
