/** A refusal by a product rule. `message` is shown to the organizer unchanged. */
export class RuleError extends Error {
  name = 'RuleError';
}
