// The Transformers Trainer redraws its bar 500 times, about 40 KB, between two loss lines.
export const OUTPUT_TAIL_BYTES = 65_536;

const MAX_LINE_LENGTH = 1000;

/**
 * Reduces the end of an output to about `lineCount` lines on the server, in their order. Of the
 * redraws of a bar it keeps the last two, and of other similar lines the last `similarLineCount`.
 * The last loss and epoch are kept wherever they are, each with the bar before it.
 */
export function buildOutputFilter(lineCount: number, similarLineCount: number): string {
  return String.raw`tr '\r\000' '\n ' | awk '
/[^ ]/ { lines[++count] = $0 }
END {
  for (number = count; number > 0; number--) {
    line = lines[number]
    is_bar = line ~ /%\||━|\[[=>.]+\]|[0-9]\/s|s\/it/
    is_required = is_bar && needs_bar
    if (!has_loss && line ~ /(^|[^_A-Za-z]|train_|training_)[Ll]oss/) has_loss = is_required = needs_bar = 1
    if (!has_epoch && line ~ /^[^A-Za-z]*[Ee]poch/) has_epoch = is_required = needs_bar = 1
    if (is_bar) needs_bar = 0
    if (!is_required && kept_count >= ${lineCount}) continue
    gsub("\010+|\033\\[[0-9;?]*[A-Za-z]", "", line)
    shape = line; gsub(/[^A-Za-z]+/, "", shape)
    if (match(line, /\/[0-9]+/)) shape = shape substr(line, RSTART, RLENGTH)
    if (!is_required && ++seen[shape] > (is_bar ? 2 : ${similarLineCount})) continue
    kept[number] = substr(line, 1, ${MAX_LINE_LENGTH}); kept_count++
  }
  for (number = 1; number <= count; number++) if (number in kept) print kept[number]
}'`;
}
