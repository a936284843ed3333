import { parseQuantity } from '../i18n/numbers.js';
import { removeCaseAndAccents } from './search.js';

// The Turkish words may carry a suffix: "5 dakikada".
const TIME_UNITS = [
  { pattern: /^(s|secs?|seconds?|sn|saniye.*)$/, seconds: 1 },
  { pattern: /^(mins?|minutes?|dk|dakika.*)$/, seconds: 60 },
  { pattern: /^(h|hrs?|hours?|sa|saat.*)$/, seconds: 3600 },
];

// A number ("1.5", "1/2", "1 1/2", "1½") and the word that follows it.
const QUANTITY_PATTERN = /((?:\d+ )?\d+\/[1-9]\d*|(?:\d+ ?)?[¼½¾]|\d+(?:[.,]\d+)?)[\s-]*([a-z]+)/g;

/**
 * Converts a user's step texts to steps. A text that is unchanged from `sourceSteps` resolves to
 * that step, which keeps its translation, ingredients and duration.
 */
export function resolveSteps(texts, sourceSteps) {
  return texts.map(
    (text) =>
      sourceSteps.find((step) => step.en === text || step.tr === text) ?? {
        en: text,
        tr: text,
        uses: [],
        isEdited: true,
      },
  );
}

/** Returns the timer duration of `step`, or null. An edited step must name exactly one. */
export function getStepSeconds(step) {
  if (!step.isEdited) return step.seconds ?? null;

  const durations = [];
  for (const [, numberText, word] of removeCaseAndAccents(step.en).matchAll(QUANTITY_PATTERN)) {
    const timeUnit = TIME_UNITS.find(({ pattern }) => pattern.test(word));
    if (timeUnit) durations.push(Math.round(parseQuantity(numberText) * timeUnit.seconds));
  }
  return durations.length === 1 && durations[0] > 0 ? durations[0] : null;
}

/**
 * Lists the resolved lines to show beside `step`. An edited step does not say what it uses, so it
 * gets the lines that the user must not miss: those that are replaced or left out.
 */
export function listStepLines(step, resolvedLines) {
  return resolvedLines.filter((line) =>
    step.isEdited
      ? line.isSubstituted || line.status === 'avoided'
      : step.uses.includes(line.ingredientId),
  );
}

/** Lists the ids that `step` uses but that `lines` no longer hold. */
export function listOmittedIds(step, lines) {
  return (step.uses ?? []).filter((id) => !lines.some((line) => line.ingredientId === id));
}

/**
 * Lists the lines that none of `steps` is known to use, such as an added one. They belong beside
 * every edited step, or beside every step if none is edited.
 */
export function listUnassignedLines(step, steps, resolvedLines) {
  if (!step.isEdited && steps.some((other) => other.isEdited)) return [];
  const stepLines = listStepLines(step, resolvedLines);
  return resolvedLines.filter(
    (line) =>
      !stepLines.includes(line) && !steps.some((other) => other.uses.includes(line.ingredientId)),
  );
}

export function getRemainingSeconds(endsAtMs, nowMs) {
  return Math.max(0, Math.ceil((endsAtMs - nowMs) / 1000));
}

/** Formats `totalSeconds` as m:ss, or h:mm:ss from one hour. */
export function formatCountdown(totalSeconds) {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0
    ? `${hours}:${String(minutes).padStart(2, '0')}:${seconds}`
    : `${minutes}:${seconds}`;
}
