/** For device calls whose failure costs the user no data and offers them no remedy. */
export function runDetached(operation: Promise<unknown>): void {
  operation.catch((error: unknown) => console.warn('Device call failed:', error));
}
