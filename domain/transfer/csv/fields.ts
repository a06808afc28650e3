import { FLAG_SYMPTOM_IDS, GRADED_SYMPTOM_IDS, SYMPTOM_LABELS } from '@/domain/symptoms';

/** The fields that the user can match to a column, in display order. */
export const SELECTABLE_FIELDS = [
  'date',
  'time',
  'period',
  'bristol',
  'count',
  'color',
  ...GRADED_SYMPTOM_IDS,
  ...FLAG_SYMPTOM_IDS,
  'bloodAmount',
  'bloating',
  'durationMin',
  'durationSec',
  'notes',
  'tags',
] as const;

/** The columns of Fennel's export that are matched by name only. `abnormal` is never read. */
const EXPORT_FIELDS = [
  'id',
  'kind',
  'dayKey',
  'abnormal',
  'dietLogged',
  'createdAt',
  'updatedAt',
  'timeUnknown',
] as const;

export const FIELDS = [...SELECTABLE_FIELDS, ...EXPORT_FIELDS];

export type SelectableField = (typeof SELECTABLE_FIELDS)[number];
export type Field = (typeof FIELDS)[number];

export const FIELD_LABELS: Record<SelectableField, string> = {
  ...SYMPTOM_LABELS,
  date: 'Date',
  time: 'Time',
  period: 'AM or PM',
  bristol: 'Stool type',
  count: 'Number of movements',
  color: 'Color',
  bloodAmount: 'Amount of blood',
  durationMin: 'Duration in minutes',
  durationSec: 'Duration in seconds',
  notes: 'Notes',
  tags: 'Foods',
};

/** The normalized column names of a field in order of precedence, if it has more than its own. */
const FIELD_NAMES: Partial<Record<Field, string[]>> = {
  date: ['occurredat', 'date', 'datetime', 'dateandtime', 'timestamp', 'daykey'],
  period: ['ampm'],
  bristol: [
    'bristol',
    'bristoltype',
    'bristolscale',
    'bristolstooltype',
    'bristolstoolscale',
    'stooltype',
    'type',
  ],
  count: ['count', 'movements'],
  color: ['color', 'colour', 'stoolcolor', 'stoolcolour'],
  pain: ['pain', 'abdominalpain', 'bellypain'],
  strain: ['strain', 'straining'],
  urgency: ['urgency', 'urgent'],
  durationMin: ['durationmin', 'durationminutes', 'timemin', 'minutes'],
  durationSec: ['durationsec', 'durationseconds'],
  notes: ['notes', 'note', 'comments', 'comment'],
  tags: ['tags', 'foods', 'food'],
};

const MAX_NAME_LENGTH = 100;
const RANGE_PATTERN = /(\d+)\s*(?:[-–—]|to)\s*(\d+)/;
const HINT_PATTERN = /[([][^)\]]*[)\]]/;

export function listFieldNames(field: Field): string[] {
  return FIELD_NAMES[field] ?? [field.toLowerCase()];
}

const KNOWN_NAMES = new Set(FIELDS.flatMap(listFieldNames));

/** Makes "Stool Type", "stool_type" and "stoolType" equal. */
export function normalizeName(name: string): string {
  return name.toLowerCase().replace(/[\s_\-/.:?*"'’()[\]]/g, '');
}

/** Returns the known name that `columnName` is once its hint and suffix are removed, or null. */
export function findKnownName(columnName: string): string | null {
  const name = columnName.slice(0, MAX_NAME_LENGTH);
  const bareName = normalizeName(name.replace(HINT_PATTERN, '').replace(RANGE_PATTERN, ''));
  const candidates = [
    normalizeName(name),
    bareName,
    bareName.replace(/(level|score|present)$/, ''),
  ];
  return candidates.find((candidate) => KNOWN_NAMES.has(candidate)) ?? null;
}

/** Returns the range in a name such as "Pain (0–10)" as "0-10", or null. */
export function findRangeHint(columnName: string): string | null {
  return RANGE_PATTERN.exec(columnName.slice(0, MAX_NAME_LENGTH))?.slice(1).join('-') ?? null;
}

/** Returns true for a hint such as "(UTC)", and false for a range, a date format or "(yes/no)". */
export function hasUnknownHint(columnName: string): boolean {
  const hint = HINT_PATTERN.exec(columnName.slice(0, MAX_NAME_LENGTH))?.[0];
  return (
    hint !== undefined &&
    !KNOWN_NAMES.has(normalizeName(columnName)) &&
    !RANGE_PATTERN.test(hint) &&
    !/^.(y(es)?\W+no?|[dmyhns]+(\W[dmyhns]+)+).$/i.test(hint)
  );
}
