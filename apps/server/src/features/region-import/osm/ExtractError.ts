/** A defect of the extract itself. The message completes the sentence "Cannot read FILE: ...". */
export class ExtractError extends Error {
  override readonly name = 'ExtractError';
}
