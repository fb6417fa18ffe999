import { quoteShellArgument } from '../shell/quoteShellArgument';

// The Transformers Trainer redraws its bar 500 times, about 40 KB, between two loss lines.
const LOG_TAIL_BYTES = 65_536;
const MAX_LINE_LENGTH = 1000;

// Prints, in their order: the last line, the last redraw of each bar, and the last loss, epoch
// heading and memory error, each with the bar before it. The rest stays on the server.
const LOG_FILTER = String.raw`awk '
function keep_line(kind) { kept[kind] = count; kept[kind " bar"] = last_bar }
{
  part_count = split($0, parts, "\r")
  for (part = 1; part <= part_count; part++) {
    line = parts[part]; gsub("\010+|\033\\[[0-9;?]*[A-Za-z]", "", line)
    if (line !~ /[^ ]/) continue
    lines[++count] = line = substr(line, 1, ${MAX_LINE_LENGTH}); kept["last"] = count
    if (line ~ /(^|[^_a-z]|train_|training_)loss/) keep_line("loss")
    if (line ~ /^Epoch [0-9]+\/[0-9]+ *$/) keep_line("epoch")
    if (line ~ /[Oo]ut of memory|OUT_OF_MEMORY|OOM when/) keep_line("memory")
    if (line ~ /%\||━|\[[=>.]+\]/ && match(line, /\/[0-9.]+[kMG]? +(\[|━|[0-9]+:)/)) {
      total = substr(line, RSTART, RLENGTH); sub(/ .*/, "", total)
      kept[total] = last_bar = count
    }
  }
}
END {
  for (kind in kept) is_kept[kept[kind]] = 1
  for (number = 1; number <= count; number++) if (number in is_kept) print lines[number]
}'`;

/** Reading a pipe or a terminal would take the data from its real reader, hence `-f`. */
export function buildLogTailCommand(path: string): string {
  return `file=${quoteShellArgument(path)}; [ -f "$file" ] && tail -c ${LOG_TAIL_BYTES} "$file" 2>/dev/null | ${LOG_FILTER}`;
}
