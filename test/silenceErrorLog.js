/** Allows console.error in the current test, where a logged failure is the expected outcome. */
export function silenceErrorLog() {
  console.error.mockImplementation(() => {});
}
