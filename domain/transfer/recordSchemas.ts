import * as v from 'valibot';

import { MAX_MARKER_LABEL_LENGTH } from '@/domain/changeMarker';
import { DAY_FACTORS, MAX_STORED_DAY_NOTE_LENGTH } from '@/domain/dayRecord';
import { FOOD_TAG_IDS, normalizeTags } from '@/domain/diet';
import { MAX_MEDICINE_NAME_LENGTH } from '@/domain/medicine';
import { BLOCK_DAY_COUNTS, MAX_PORTION_LENGTH, TRIAL_ROUND_COUNT } from '@/domain/trial/foodTrial';

import {
  booleanSchema,
  createLimitedTextSchema,
  idSchema,
  severitySchema,
  type DateSchemas,
} from './fieldSchemas';
import { validateRecord } from './invalidFile';
import type { RecordValidator } from './types';

const REQUIRED_MESSAGE = 'Every record of this kind needs it.';

const tagSchema = v.picklist(FOOD_TAG_IDS, 'Fennel has no such food.');

function createNameSchema(maxLength: number) {
  return v.pipe(createLimitedTextSchema(maxLength), v.regex(/\S/, 'It can’t be empty.'));
}

/** Adapts the schema of a record that always has its `updatedAt`. */
export function defineValidator<Item>(
  createSchema: (dateSchemas: DateSchemas) => v.GenericSchema<unknown, Item>,
): (dateSchemas: DateSchemas) => RecordValidator<Item> {
  return (dateSchemas) => {
    const schema = createSchema(dateSchemas);
    return (input, location) => ({
      record: validateRecord(schema, input, location),
      canOverwrite: true,
    });
  };
}

export function createCheckinSchema({ dayKeySchema, timestampSchema }: DateSchemas) {
  return v.object(
    {
      dayKey: dayKeySchema,
      tags: v.pipe(
        v.array(tagSchema, 'It must be a list of foods.'),
        v.transform((tags) => normalizeTags(tags)),
      ),
      updatedAt: timestampSchema,
    },
    'A check-in needs dayKey, tags and updatedAt.',
  );
}

export function createDayRecordSchema({ dayKeySchema, timestampSchema }: DateSchemas) {
  return v.object(
    {
      dayKey: dayKeySchema,
      bellyPain: v.nullable(severitySchema),
      bloating: v.nullable(severitySchema),
      factors: v.pipe(
        v.message(
          v.array(v.picklist(DAY_FACTORS)),
          `It must be a list of ${DAY_FACTORS.join(', ')}.`,
        ),
        v.transform((factors) => [...new Set(factors)]),
      ),
      medicineIds: v.pipe(
        v.array(idSchema, 'It must be a list of ids.'),
        v.transform((ids) => [...new Set(ids)]),
      ),
      note: createLimitedTextSchema(MAX_STORED_DAY_NOTE_LENGTH),
      updatedAt: timestampSchema,
    },
    REQUIRED_MESSAGE,
  );
}

export function createMedicineSchema({ timestampSchema }: DateSchemas) {
  return v.object(
    {
      id: idSchema,
      name: createNameSchema(MAX_MEDICINE_NAME_LENGTH),
      archived: booleanSchema,
      updatedAt: timestampSchema,
    },
    REQUIRED_MESSAGE,
  );
}

export function createChangeMarkerSchema({ dayKeySchema, timestampSchema }: DateSchemas) {
  return v.object(
    {
      id: idSchema,
      dayKey: dayKeySchema,
      label: createNameSchema(MAX_MARKER_LABEL_LENGTH),
      updatedAt: timestampSchema,
    },
    REQUIRED_MESSAGE,
  );
}

export function createFoodTrialSchema({ dayKeySchema, timestampSchema }: DateSchemas) {
  return v.object(
    {
      id: idSchema,
      tagId: tagSchema,
      portion: createLimitedTextSchema(MAX_PORTION_LENGTH),
      startDayKey: dayKeySchema,
      blockDayCount: v.picklist(BLOCK_DAY_COUNTS, 'It must be 2 or 3.'),
      startsWithFood: v.message(
        v.pipe(v.array(v.boolean()), v.length(TRIAL_ROUND_COUNT)),
        `It must be a list of ${TRIAL_ROUND_COUNT} values, each true or false.`,
      ),
      stoppedOn: v.nullable(dayKeySchema),
      updatedAt: timestampSchema,
    },
    REQUIRED_MESSAGE,
  );
}
