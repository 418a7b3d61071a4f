/** Returns the error that JavaScript receives when a native module rejects with `code`. */
export function createNativeError(code, message) {
  return Object.assign(new Error(message), { code });
}
