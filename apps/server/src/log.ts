import type { FastifyBaseLogger } from "fastify";
import { pino } from "pino";

const EMAIL = /[^\s"'<>(),/@]+@[\w-]+(\.[\w-]+)+/g;
const TRAILING_VALUE = /: ".*"$/gm;

/** Drivers hang rows, parameters and even passwords on their errors, so only these parts are kept. */
function describeError(error: NodeJS.ErrnoException): object {
  const stack = String(error.stack ?? error);
  return { code: error.code, stack: stack.replace(EMAIL, "[e-mail]").replace(TRAILING_VALUE, ": [value]") };
}

/** JSON lines on standard error. pino's own writer would throw on a full disk. */
export function createLog(): FastifyBaseLogger {
  return pino(
    {
      level: "warn",
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (level) => ({ level }) },
      serializers: { err: describeError },
    },
    { write: (line) => console.error(line.trimEnd()) },
  );
}
