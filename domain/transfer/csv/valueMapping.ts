import { SEVERITIES } from '@/domain/entry';

import {
  GRADED_FIELDS,
  suggestType,
  parseBloodAmount,
  parseBoolean,
  parseColor,
  parseFood,
  parseInteger,
  parseSeverity,
  parseType,
  SCALES,
  type GradedField,
  type Scale,
} from './cellValues';
import { findColumn, type ColumnMapping } from './columnMapping';
import { DATE_ORDERS, type DateOrder } from './dateText';
import { findRangeHint } from './fields';
import {
  VALUE_FIELDS,
  type DateOrderOption,
  type RowAnalysis,
  type ValueCount,
  type ValueField,
} from './rowAnalysis';

// Step 3 of an import: the user settles what Fennel does not recognize in the matched columns.

/**
 * By question id. The answer to a `value` question is text that the field's parser recognizes, such
 * as "5" or "dairy;fried", or `EXCLUDED_VALUE`.
 */
export type Answers = Readonly<Partial<Record<string, string>>>;

export const EXCLUDED_VALUE = '';

type QuestionSubject =
  | { kind: 'dateOrder'; options: DateOrderOption[] }
  | { kind: 'emptyDates'; rowCount: number }
  | { kind: 'scale'; field: GradedField }
  | ({ kind: 'value'; field: ValueField } & ValueCount)
  | { kind: 'foodList' };

/** `answer` is the user's, or else Fennel's suggestion. It is undefined while the question is open. */
export type Question = QuestionSubject & { id: string; answer: string | undefined };

export interface ValueMapping {
  dateOrder: DateOrder;
  fillsEmptyDates: boolean;
  hasOnlyMidnights: boolean;
  /** If false, the file's foods go to the day's note instead of a check-in. */
  isFoodListComplete: boolean;
  getScale: (field: GradedField) => Scale;
  /** Returns the answer that replaces `text`, or `text` itself. */
  resolveValue: (field: ValueField, text: string) => string;
}

const MAX_BRISTOL_TYPE = 7;

function getValueId(field: ValueField, text: string): string {
  return `value:${field}:${text.toLowerCase()}`;
}

export function isGradedField(field: ValueField): field is GradedField {
  return GRADED_FIELDS.some((gradedField) => gradedField === field);
}

function listNumbers(values: ValueCount[]): number[] {
  return values.flatMap(({ text }) => parseInteger(text) ?? []);
}

function suggestScale(columnName: string, numbers: number[]): Scale | undefined {
  const hint = findRangeHint(columnName);
  if (hint === '0-10' || hint === '1-10') {
    return '0-10';
  }
  if (hint !== null) {
    return hint === '0-3' ? hint : 'other';
  }
  return numbers.every((number) => number < SEVERITIES.length) ? '0-3' : undefined;
}

function listDateQuestions(analysis: RowAnalysis, answers: Answers): Question[] {
  const { dateOrderOptions: options, inferredOrder, emptyDateRowCount: rowCount } = analysis;
  const questions: Question[] = [];
  if (options.length > 0) {
    const answer = options.find(({ order }) => order === answers.dateOrder)?.order ?? inferredOrder;
    questions.push({ kind: 'dateOrder', id: 'dateOrder', options, answer });
  }
  if (rowCount > 0) {
    questions.push({ kind: 'emptyDates', id: 'emptyDates', rowCount, answer: answers.emptyDates });
  }
  return questions;
}

function createValueQuestion(field: ValueField, value: ValueCount, answers: Answers): Question {
  const id = getValueId(field, value.text);
  const suggestions: Partial<Record<ValueField, string>> = {
    bristol: suggestType(value.text)?.toString(),
    tags: EXCLUDED_VALUE,
  };
  return { kind: 'value', id, field, ...value, answer: answers[id] ?? suggestions[field] };
}

function listGradedQuestions(
  field: GradedField,
  columnName: string,
  values: ValueCount[],
  answers: Answers,
): Question[] {
  const id = `scale:${field}`;
  const numbers = listNumbers(values);
  const scale = SCALES.find((name) => name === answers[id]) ?? suggestScale(columnName, numbers);
  const valueQuestions = values
    // Numbers wait for their scale.
    .filter(({ text }) => scale !== undefined || parseInteger(text) === undefined)
    .filter(({ text }) => parseSeverity(text, scale ?? 'other') === undefined)
    .map((value) => createValueQuestion(field, value, answers));
  return numbers.length === 0
    ? valueQuestions
    : [{ kind: 'scale', id, field, answer: scale }, ...valueQuestions];
}

function listUnknownValues(field: Exclude<ValueField, GradedField>, values: ValueCount[]) {
  if (field === 'bristol') {
    // Where most numbers are above 7, the column has another scale, on which 5 is not type 5.
    const numbers = listNumbers(values);
    const highCount = numbers.filter((number) => number > MAX_BRISTOL_TYPE).length;
    const hasOtherScale = highCount > numbers.length / 2;
    return values.filter(({ text }) => hasOtherScale || parseType(text) === undefined);
  }
  const parsers: Partial<Record<ValueField, (text: string) => unknown>> = {
    color: parseColor,
    bloodAmount: parseBloodAmount,
    tags: parseFood,
  };
  const parseValue = parsers[field] ?? parseBoolean;
  return values.filter(({ text }) => parseValue(text) === undefined);
}

export function listQuestions(
  mapping: ColumnMapping,
  analysis: RowAnalysis,
  answers: Answers,
): Question[] {
  const fieldQuestions = VALUE_FIELDS.flatMap((field) => {
    const values = analysis.values[field];
    return isGradedField(field)
      ? listGradedQuestions(field, findColumn(mapping, field)?.name ?? '', values, answers)
      : listUnknownValues(field, values).map((value) => createValueQuestion(field, value, answers));
  });
  const questions = [...listDateQuestions(analysis, answers), ...fieldQuestions];
  return questions.some((question) => question.kind === 'value' && question.field === 'tags')
    ? [{ kind: 'foodList', id: 'foodList', answer: answers.foodList }, ...questions]
    : questions;
}

export function isOpenQuestion({ answer }: Question): boolean {
  return answer === undefined;
}

export function createValueMapping(analysis: RowAnalysis, questions: Question[]): ValueMapping {
  const answers = new Map(questions.map(({ id, answer }) => [id, answer]));
  return {
    dateOrder:
      DATE_ORDERS.find((order) => order === answers.get('dateOrder')) ??
      analysis.inferredOrder ??
      'dayFirst',
    fillsEmptyDates: answers.get('emptyDates') === 'yes',
    hasOnlyMidnights: analysis.hasOnlyMidnights,
    isFoodListComplete: !answers.has('foodList') || answers.get('foodList') === 'yes',
    getScale: (field) => SCALES.find((scale) => scale === answers.get(`scale:${field}`)) ?? '0-3',
    resolveValue: (field, text) => answers.get(getValueId(field, text)) ?? text,
  };
}
