/** Settles like `promise`, or rejects if it is still pending after `timeoutMs`. */
export function rejectOnTimeout(promise, { operationName, timeoutMs }) {
  let timer;
  const timeout = new Promise((resolve, reject) => {
    timer = setTimeout(
      () => reject(new Error(`${operationName} timed out after ${timeoutMs} ms`)),
      timeoutMs,
    );
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
}
