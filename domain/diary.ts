import type { ChangeMarker } from './changeMarker';
import type { DayRecord } from './dayRecord';
import type { DietCheckin } from './diet';
import type { Entry } from './entry';
import type { Medicine } from './medicine';
import type { TimerSession } from './timer';
import type { FoodTrial } from './trial/foodTrial';

/** The record types of a diary, by their key in a backup. */
export interface DiaryRecords {
  entries: Entry;
  checkins: DietCheckin;
  dayRecords: DayRecord;
  medicines: Medicine;
  changeMarkers: ChangeMarker;
  foodTrials: FoodTrial;
}

export type RecordName = keyof DiaryRecords;

export type Diary = { [Name in RecordName]: DiaryRecords[Name][] };

/** A write, as the records that it touched. Exchanging the two sides reverts it. */
export interface DiaryChange {
  before: Partial<Diary>;
  after: Partial<Diary>;
  /** The timer session that the write deleted. A revert restores it. */
  clearedTimerSession?: TimerSession | null;
}
