const ERROR_NAME_PATTERN = /^[A-Za-z]*(?:Error|Exception)$/;

/** Captures the function name, and the file name with its line and column. */
const FRAME_PATTERN =
  /^ {4}at (?:(?:async |new )?([\w$.<>?]+) .*?)?(?:.*[/( ])?([\w.-]+\.(?:bundle|jsbundle|hbc|[jt]sx?))(?:[?/]\S*)?(:\d+:\d+)\)?$/;

/** Returns no lines when the end of the message cannot be located in `error.stack`. */
function getLinesAfterMessage({ stack = '', message }: Error): string[] {
  const [name = ''] = stack.split(/[:\n]/, 1);
  const headers = message ? [`${name}: ${message}\n`] : [`${name}\n`, `${name}: \n`];
  const header = headers.find((candidate) => stack.startsWith(candidate));
  return header ? stack.slice(header.length).split('\n') : [];
}

/** Drops the file's directory, which on iOS holds an identifier of the installation. */
function formatFrame(line: string): string[] {
  const match = FRAME_PATTERN.exec(line);
  if (!match) return [];
  const [, functionName = 'anonymous', fileName, position] = match;
  return [`    at ${functionName} (${fileName}${position})`];
}

/** Returns the error's type and stack frames. The message is omitted: it can hold user text. */
export function formatAnonymousStack(error: unknown): string {
  if (!(error instanceof Error)) return `Thrown ${typeof error}`;
  const name = ERROR_NAME_PATTERN.test(error.name) ? error.name : 'Error';
  return [name, ...getLinesAfterMessage(error).flatMap(formatFrame)].join('\n');
}
