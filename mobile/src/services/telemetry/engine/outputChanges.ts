/**
 * How an output is compared with the previous one. `line` suits a list whose rows come and go, and
 * starts awk when there is a change. `field` suits comma-separated readings that keep their
 * positions, and starts no process.
 */
export type ChangeUnit = 'line' | 'field';

// Each function compares $output with $previous, and sets $changes.
// A line is "+TEXT", or "INDEX COUNT" for consecutive lines of the previous output.
// A field is "+TEXT", or empty for the field at the same index of the previous output.
export const CHANGE_FUNCTIONS = String.raw`find_line_changes() {
  changes=$(printf '%s\n' "$previous" "$probe_marker" "$output" | awk '
function print_range() { if (count) print start, count; count = 0 }
!is_current { if ($0 "" == ENVIRON["probe_marker"]) is_current = 1; else indexes[lines[NR - 1] = $0 ""] = NR - 1; next }
count && (start + count) in lines && lines[start + count] == $0 "" { count++; next }
{ print_range(); if ($0 in indexes) { start = indexes[$0]; count = 1 } else print "+" $0 }
END { print_range() }')
}
find_field_changes() {
  IFS=,; set -f
  fields=$previous,; set -- $fields
  fields=$output,; changes=
  for field in $fields; do
    case $field in "${'${1-,}'}") changes=$changes,;; *) changes=$changes+$field,;; esac
    case $# in 0) ;; *) shift;; esac
  done
  unset IFS; set +f
}
encode_output() {
  eval "previous=\$output_$1 has_previous=\$has_output_$1 has_output_$1=1 output_$1=\$output"
  if [ -z "$has_previous" ]; then encoding=full changes=$output
  elif [ "$output" = "$previous" ]; then encoding=same changes=
  elif find_$2_changes; then encoding=$2
  else encoding=full changes=$output
  fi
}`;

function applyLineChanges(previousOutput: string, changes: string): string {
  const previousLines = previousOutput.split('\n');
  const lines = changes.split('\n').flatMap((change) => {
    if (change.startsWith('+')) return change.slice(1);
    const [index = 0, count = 0] = change.split(' ').map(Number);
    return previousLines.slice(index, index + count);
  });
  return lines.join('\n');
}

function applyFieldChanges(previousOutput: string, changes: string): string {
  const previousFields = previousOutput.split(',');
  return changes
    .split(',')
    .slice(0, -1)
    .map((change, index) => (change === '' ? previousFields[index] : change.slice(1)))
    .join(',');
}

/** The output that `encode_output` turned into `encoding` and `changes`. */
export function decodeOutput(previousOutput: string, encoding: string, changes: string): string {
  if (encoding === 'same') return previousOutput;
  if (encoding === 'line') return applyLineChanges(previousOutput, changes);
  if (encoding === 'field') return applyFieldChanges(previousOutput, changes);
  return changes;
}
