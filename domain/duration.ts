import { SECONDS_PER_MINUTE } from './timestamps';

/** The typed text of the form's two duration fields. */
export interface DurationInput {
  minutes: string;
  seconds: string;
}

export const MAX_DURATION_PARTS = { minutes: 180, seconds: 59 };

/** A number pad types these in Arabic and Persian. The low four bits of each are its value. */
const ARABIC_INDIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;

export function splitDuration(durationSec: number): { minutes: number; seconds: number } {
  return {
    minutes: Math.floor(durationSec / SECONDS_PER_MINUTE),
    seconds: durationSec % SECONDS_PER_MINUTE,
  };
}

export function createDurationInput(durationSec: number | null): DurationInput {
  if (durationSec === null) {
    return { minutes: '', seconds: '' };
  }
  const { minutes, seconds } = splitDuration(durationSec);
  return { minutes: String(minutes), seconds: String(seconds) };
}

/** Returns 0 for a blank part, and null unless it is an integer within `MAX_DURATION_PARTS`. */
export function parseDurationPart(input: DurationInput, part: keyof DurationInput): number | null {
  const digits = input[part]
    .trim()
    .replace(ARABIC_INDIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16));
  return /^\d*$/.test(digits) && Number(digits) <= MAX_DURATION_PARTS[part] ? Number(digits) : null;
}

/** Returns the duration in seconds, null if it is blank or zero, or `invalid`. */
export function parseDuration(input: DurationInput): number | null | 'invalid' {
  const minutes = parseDurationPart(input, 'minutes');
  const seconds = parseDurationPart(input, 'seconds');
  if (minutes === null || seconds === null) {
    return 'invalid';
  }
  return minutes * SECONDS_PER_MINUTE + seconds || null;
}

/** Returns "45 s", "6 min" or "4 min 32 s". */
export function formatDuration(durationSec: number): string {
  const { minutes, seconds } = splitDuration(durationSec);
  if (minutes === 0) {
    return `${seconds} s`;
  }
  return seconds === 0 ? `${minutes} min` : `${minutes} min ${seconds} s`;
}
