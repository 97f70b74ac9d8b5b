import { dequal as isDeepEqual } from 'dequal';
import { v4 as createUuid } from 'uuid';

import { restoreReferencedCustomers } from '../../database/repositories/customerRepository';
import {
  getDeviceSettings,
  saveDeviceSettings,
} from '../../database/repositories/deviceSettingRepository';
import {
  countIncomingRecords,
  deleteIncomingRecords,
  listIncomingKinds,
  listIncomingRecords,
} from '../../database/repositories/incomingRecordRepository';
import {
  markChangedQuotePhotosAtRisk,
  markPhotosAtRisk,
} from '../../database/repositories/photoRiskRepository';
import {
  findQuote,
  listQuotesWithRepeatedNumbers,
} from '../../database/repositories/quoteRepository';
import {
  markRecordChanged,
  saveSyncStates,
} from '../../database/repositories/syncStateRepository';
import { selectQuotesToRenumber } from '../../domain/quoteMerge';
import { listAffectedPhotoIds } from './photoRecovery';
import { saveResolvedQuote } from './quoteRecordType';
import { RECORD_TYPES, SCHEMA_VERSION } from './recordTypes';

// Small enough that a save waits only briefly behind one batch's transaction.
const BATCH_SIZE = 200;

/** Returns the value to store for `record`, with the change id to push or null. */
const resolveRecord = async (
  sql,
  type,
  { id, changeId, data, localChange },
) => {
  // The histories reveal a push that the server applied although its response was lost.
  if (!localChange || data.changeHistory.includes(localChange.changeId)) {
    return {
      value: data.value,
      changeId: null,
      changeHistory: data.changeHistory,
    };
  }
  const local = await type.findValue(sql, id);
  if (localChange.changeHistory.includes(changeId)) {
    return {
      value: local,
      changeId: localChange.changeId,
      changeHistory: localChange.changeHistory,
    };
  }
  // Both phones may have dropped a photo that an unpushed quote still uses.
  await markChangedQuotePhotosAtRisk(sql);
  const value = await type.mergeValues(sql, {
    local,
    remote: data.value,
    baseContentId: localChange.baseContentId,
  });
  return {
    value,
    changeId: isDeepEqual(value, data.value) ? null : createUuid(),
    changeHistory: data.changeHistory,
  };
};

const applyBatch = async (sql, type, records) => {
  const affectedPhotoIds = await listAffectedPhotoIds(
    sql,
    type,
    records.map(({ data }) => data.value),
  );
  const values = [];
  const states = [];
  for (const record of records) {
    const { value, ...state } = await resolveRecord(sql, type, record);
    const { id, revision, data } = record;
    values.push(value);
    states.push({
      ...state,
      kind: type.kind,
      id,
      revision,
      baseContentId: data.value.contentId ?? null,
    });
  }
  await type.saveValues(sql, values);
  await saveSyncStates(sql, states);
  await markPhotosAtRisk(sql, affectedPhotoIds);
  await deleteIncomingRecords(
    sql,
    type.kind,
    records.map(({ id }) => id),
  );
  await saveDeviceSettings(sql, { consistencyCheckDue: true });
};

const enforceCrossRecordRules = async sql => {
  for (const customerId of await restoreReferencedCustomers(sql)) {
    await markRecordChanged(sql, 'customer', customerId);
  }
  for (const { id } of selectQuotesToRenumber(
    await listQuotesWithRepeatedNumbers(sql),
  )) {
    await saveResolvedQuote(sql, {
      ...(await findQuote(sql, id)),
      number: null,
    });
  }
  await saveDeviceSettings(sql, {
    consistencyCheckDue: false,
    restoreCompleted: true,
  });
};

/**
 * Moves downloaded records into the app's tables, in dependency order. Records from a newer app
 * version, and those that refer to one, stay in incoming_records untouched.
 */
export const applyRecords = async ({
  database,
  isCanceled,
  reportProgress,
}) => {
  const totalCount = await database.read(countIncomingRecords);
  // Even an empty transaction makes the screen read again, so absent kinds get none.
  const kinds = await database.read(listIncomingKinds);
  let completedCount = 0;

  const applyNextBatch = (type, afterId) =>
    database.write(async sql => {
      const page = {
        kind: type.kind,
        maxSchemaVersion: SCHEMA_VERSION,
        afterId,
        limit: BATCH_SIZE,
      };
      const records = await listIncomingRecords(sql, page);
      const applicableRecords = await type.filterApplicable(sql, records);
      if (applicableRecords.length > 0) {
        await applyBatch(sql, type, applicableRecords);
      }
      return records;
    });

  for (const type of RECORD_TYPES.filter(({ kind }) => kinds.includes(kind))) {
    let afterId = '';
    while (afterId !== null) {
      if (isCanceled()) {
        return;
      }
      const records = await applyNextBatch(type, afterId);
      afterId = records[BATCH_SIZE - 1]?.id ?? null;
      completedCount += records.length;
      reportProgress({ step: 'apply', completedCount, totalCount });
    }
  }
  if ((await database.read(getDeviceSettings)).consistencyCheckDue) {
    await database.write(enforceCrossRecordRules);
  }
};
