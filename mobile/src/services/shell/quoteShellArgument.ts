/** Quotes `value` as one word for POSIX `sh`. */
export function quoteShellArgument(value: string): string {
  return `'${value.replace(/'/g, `'\\''`)}'`;
}
