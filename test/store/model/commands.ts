import { revertEntryChange, saveEntry } from '@/store/diary/entryWrites';
import { exportBackup } from '@/store/transfer/diaryExport';

import {
  removeModelEntry,
  restoreModelBackup,
  saveModelCheckin,
  saveModelEntry,
} from './diaryModel';
import { importFile } from '../../support/diaryDatabase';
import { buildMovement, buildNoPoopEntry } from '../../support/factories';

async function writeEntry(database, model, entry, shouldReplaceMark: boolean) {
  const result = await database.runTransaction(({ entryRepo }) =>
    saveEntry(entryRepo, { entry, shouldReplaceMark }),
  );
  saveModelEntry(model, entry, shouldReplaceMark);
  return result.change ?? model.undoableChange;
}

function selectEntry(model, entryIndex: number) {
  return model.entries[entryIndex % model.entries.length];
}

/** Each command changes the model only after the database has acknowledged its write. */
export const COMMANDS = {
  async logMovement(database, model, { dayKey, shouldReplaceMark, now }) {
    model.undoableChange = await writeEntry(
      database,
      model,
      buildMovement(dayKey, { updatedAt: now }),
      shouldReplaceMark,
    );
  },

  async markDay(database, model, { dayKey, now }) {
    await writeEntry(database, model, buildNoPoopEntry(dayKey, { updatedAt: now }), false);
  },

  async editEntry(database, model, { entryIndex, dayKey, shouldReplaceMark, now }) {
    const entry = selectEntry(model, entryIndex);
    if (entry) {
      const time = entry.kind === 'movement' && { dayKey, occurredAt: `${dayKey}T09:00:00-08:00` };
      await writeEntry(
        database,
        model,
        { ...entry, ...time, notes: `Edited at ${now}`, updatedAt: now },
        shouldReplaceMark,
      );
    }
  },

  async deleteEntry(database, model, { entryIndex }) {
    const entry = selectEntry(model, entryIndex);
    if (entry) {
      await database.runTransaction(({ entryRepo }) => entryRepo.deleteByIds([entry.id]));
      removeModelEntry(model, entry.id);
      model.undoableChange = { savedEntry: null, deletedEntry: entry };
    }
  },

  async undoChange(database, model) {
    const change = model.undoableChange;
    if (change) {
      await database.runTransaction(({ entryRepo }) => revertEntryChange(entryRepo, change));
      removeModelEntry(model, change.savedEntry?.id);
      if (change.deletedEntry) {
        saveModelEntry(model, change.deletedEntry, false);
      }
      model.undoableChange = null;
    }
  },

  async saveCheckin(database, model, { dayKey, tags, now }) {
    const checkin = { dayKey, tags, updatedAt: now };
    await database.runTransaction(({ checkinRepo }) => checkinRepo.saveAll([checkin]));
    saveModelCheckin(model, checkin);
  },

  async createBackup(database, model, { now }) {
    const { content } = await database.runQuery((repos) => exportBackup(repos, now));
    model.backup = { content, entries: model.entries, checkins: model.checkins };
  },

  async restoreBackup(database, model) {
    if (model.backup) {
      await importFile(database, model.backup.content);
      restoreModelBackup(model);
    }
  },
};
