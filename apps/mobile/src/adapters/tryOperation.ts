/** For native calls that the system may refuse in normal use. Resolves to false on a refusal. */
export async function tryOperation(operation: () => unknown): Promise<boolean> {
  try {
    await operation();
    return true;
  } catch {
    return false;
  }
}
