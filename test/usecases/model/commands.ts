import { revertChange, writeRecords } from '@/usecases/diaryRecords';
import { exportBackup } from '@/usecases/diaryTransfer';
import { saveEntry } from '@/usecases/entryWrites';

import { mergeBackup, putEntry, putRecord, removeRecord } from './diaryModel';
import { importFile } from '../../support/diaryDatabase';
import {
  buildChangeMarker,
  buildCheckin,
  buildDayRecord,
  buildFoodTrial,
  buildMedicine,
  buildMovement,
  buildNoPoopEntry,
} from '../../support/factories';

function acknowledgeWrite(model, change, diary) {
  model.lastWrite = change ? { change, previousDiary: model.diary } : model.lastWrite;
  model.diary = diary;
}

async function writeEntry(database, model, entry, shouldReplaceNoPoopEntry: boolean) {
  const { change } = await database.runTransaction((repos) =>
    saveEntry(repos, { entry, shouldReplaceNoPoopEntry }),
  );
  acknowledgeWrite(model, change, putEntry(model.diary, entry, shouldReplaceNoPoopEntry));
}

function createSaveCommand(name: string, buildRecord) {
  return async (database, model, step) => {
    const record = { ...buildRecord(step), updatedAt: step.now };
    const change = await database.runTransaction((repos) =>
      writeRecords(repos, { saved: { [name]: [record] } }),
    );
    acknowledgeWrite(model, change, putRecord(model.diary, name, record));
  };
}

function selectRecord(model, name: string, recordIndex: number) {
  return model.diary[name][recordIndex % model.diary[name].length];
}

/** Each command changes the model only after the database has acknowledged its write. */
export const COMMANDS = {
  async logMovement(database, model, { dayKey, shouldReplaceNoPoopEntry, details, now }) {
    await writeEntry(
      database,
      model,
      buildMovement(dayKey, { ...details, updatedAt: now }),
      shouldReplaceNoPoopEntry,
    );
  },

  async logNoPoopDay(database, model, { dayKey, now }) {
    await writeEntry(
      database,
      model,
      buildNoPoopEntry(dayKey, { notes: `Noted at ${now}`, updatedAt: now }),
      false,
    );
  },

  async editEntry(database, model, { recordIndex, dayKey, shouldReplaceNoPoopEntry, now }) {
    const entry = selectRecord(model, 'entries', recordIndex);
    if (entry) {
      const time = entry.kind === 'movement' && { dayKey, occurredAt: `${dayKey}T09:00:00-08:00` };
      await writeEntry(
        database,
        model,
        { ...entry, ...time, notes: `Edited at ${now}`, updatedAt: now },
        shouldReplaceNoPoopEntry,
      );
    }
  },

  saveCheckin: createSaveCommand('checkins', ({ dayKey, tags }) => buildCheckin(dayKey, tags)),
  saveDayRecord: createSaveCommand('dayRecords', ({ dayKey, recordIndex }) =>
    buildDayRecord(dayKey, { bloating: recordIndex % 4, factors: ['period'], note: 'Tired' }),
  ),
  saveMedicine: createSaveCommand('medicines', ({ recordIndex }) =>
    buildMedicine(`Medicine ${recordIndex % 3}`, { archived: recordIndex > 10 }),
  ),
  saveChangeMarker: createSaveCommand('changeMarkers', ({ dayKey, now }) =>
    buildChangeMarker(dayKey, now),
  ),
  saveFoodTrial: createSaveCommand('foodTrials', ({ dayKey, now }) =>
    buildFoodTrial(dayKey, { portion: now, stoppedOn: dayKey }),
  ),

  async deleteRecord(database, model, { recordName, recordIndex }) {
    const record = selectRecord(model, recordName, recordIndex);
    if (record) {
      const change = await database.runTransaction((repos) =>
        writeRecords(repos, { deleted: { [recordName]: [record] } }),
      );
      acknowledgeWrite(model, change, removeRecord(model.diary, recordName, record));
    }
  },

  async undoChange(database, model) {
    if (model.lastWrite) {
      await database.runTransaction((repos) => revertChange(repos, model.lastWrite.change));
      Object.assign(model, { diary: model.lastWrite.previousDiary, lastWrite: null });
    }
  },

  async createBackup(database, model, { now }) {
    const { content } = await database.runQuery((repos) => exportBackup(repos, now));
    model.backup = { content, diary: model.diary };
  },

  async restoreBackup(database, model, { now }) {
    if (model.backup) {
      await importFile(database, model.backup.content, { now });
      Object.assign(model, {
        diary: mergeBackup(model.diary, model.backup.diary),
        lastWrite: null,
      });
    }
  },
};
