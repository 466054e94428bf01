/** A problem that whoever runs the server can mend. It is printed without a stack. */
export class OperatorError extends Error {}

/** For a `catch`: names the setting or argument that is to blame, ahead of the system's own words. */
export function blaming(culprit: string): (error: unknown) => never {
  return (error) => {
    if (error instanceof OperatorError) throw error;
    // When every address of a host refuses, Node's error has a code but no message.
    const { message, code } = error as NodeJS.ErrnoException;
    throw new OperatorError(`${culprit}: ${message || code}`, { cause: error });
  };
}
