/**
 * A failure that users are told about. `code` is the key of its sentence in
 * the translations, and `details` fill that sentence's blanks.
 */
export class Problem extends Error {
  constructor(code, details = {}, options = undefined) {
    super(code, options);
    this.name = 'Problem';
    this.code = code;
    this.details = details;
  }
}

/** The sentence for any error, from the translator `t`. */
export const describeError = (t, error) =>
  error instanceof Problem
    ? t(error.code, error.details)
    : t('common.problems.unexpected', { cause: error.message });
