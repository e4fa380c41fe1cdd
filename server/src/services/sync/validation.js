import { AppError } from '@minnebo/domain/errors.js';
import { validateMemoryDate } from '@minnebo/domain/memory.js';
import { idSchema, RECORD_SCHEMAS } from '@minnebo/domain/recordSchemas.js';
import { changeSchema } from '@minnebo/domain/requestSchemas.js';
import { getRecordScope } from '@minnebo/domain/scopes.js';
import { findBirthDate, findRecord, listPartitionsOfRecord } from '../../repositories/records.js';
import { parseInput } from '../../utils/parseInput.js';
import { formatTimestamp, HOUR_MS } from '../../utils/time.js';

// No device's local date is later than the date in UTC+14.
const MAX_UTC_OFFSET_MS = 14 * HOUR_MS;

/** Returns the change with validated `data`, which is null for a deletion. */
export function parseChange(input, partition) {
  const change = parseInput(changeSchema, input, 'invalid_record');
  if (change.operation === 'delete') return { ...change, data: null };
  if (change.type === 'recap') validateMemoryIds(change.data?.memoryIds);
  const data = parseInput(RECORD_SCHEMAS[change.type], change.data, 'invalid_record');
  validatePartition(change, data, partition);
  return { ...change, data };
}

export function validateRecordType(storedRecord, { type, id }) {
  if (storedRecord.type === type) return;
  throw new AppError('invalid_record', `record ${id} has type ${storedRecord.type}, not ${type}`);
}

/** Returns null for the private scope, which accepts any date. */
export function getMemoryDateRange({ database, getNowMs }, { scope, id }) {
  if (scope !== 'shared') return null;
  const [today] = formatTimestamp(getNowMs() + MAX_UTC_OFFSET_MS).split('T');
  return { birthDate: findBirthDate(database, id), today };
}

/** Applies the rules of the shared scope that depend on other records. */
export function validateSharedData(
  context,
  { partition, dateRange },
  { type, data },
  previousData,
) {
  if (partition.scope !== 'shared') return;
  if (type === 'memory' && data.date !== previousData?.date) validateDate(data.date, dateRange);
  if (type === 'recap') validateRecapMemories(context, partition, data);
}

// memoryIds has no maximum length, and the schema reports every invalid element. For the millions
// that fit in a push, that would block the server for seconds, so this stops at the first.
function validateMemoryIds(memoryIds) {
  if (Array.isArray(memoryIds) && memoryIds.every((id) => idSchema.validate(id))) return;
  throw new AppError('invalid_record', 'memoryIds: expected an array of UUIDs');
}

function validatePartition({ type, id }, data, partition) {
  const expectedScope = getRecordScope(type, data);
  if (partition.scope !== expectedScope) {
    throw new AppError('invalid_record', `${type} ${id} belongs in the ${expectedScope} scope`);
  }
  const childId = type === 'child' ? id : data.childId;
  if (partition.scope === 'shared' && childId !== partition.id) {
    throw new AppError('invalid_record', `childId ${childId} is not partition ${partition.id}`);
  }
}

function validateDate(date, dateRange) {
  try {
    validateMemoryDate(date, dateRange);
  } catch (error) {
    throw new AppError('invalid_record', error.message);
  }
}

// A device that has not pulled yet could otherwise send a story about a memory that is now private.
// An unknown memory passes, because its push can be waiting for an upload.
function validateRecapMemories({ database }, partition, { memoryIds }) {
  for (const memoryId of memoryIds) {
    const isKnown = listPartitionsOfRecord(database, memoryId).length > 0;
    if (isKnown && !findRecord(database, partition, memoryId)?.data) {
      throw new AppError('invalid_record', `memoryIds lists ${memoryId}, which is not shared`);
    }
  }
}
