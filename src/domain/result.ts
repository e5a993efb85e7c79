/** The outcome of a user's action. `message` is text for the user. */
export type Result<Value = void> =
  { ok: true; value: Value } | { ok: false; message: string };

export const SUCCESS: Result = { ok: true, value: undefined };
