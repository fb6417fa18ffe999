// Both scripts use only the standard library of Python 3.6, and write nothing.

/**
 * Takes a JSON request, and prints the job's event files or else its one CSV file as JSON. It
 * searches breadth first, newest directories first, within fixed limits.
 */
export const FIND_METRIC_FILES_SCRIPT = String.raw`import collections, itertools, json, os, re, sys, time
MAX_DEPTH, MAX_ENTRIES_PER_DIRECTORY, MAX_ENTRIES, MAX_SECONDS = 6, 2000, 30000, 1.5
SKIPPED = re.compile(r"\.|(__pycache__|node_modules|site-packages|(mini|ana)(conda|forge)\d*|v?envs?)$")
request = json.loads(sys.argv[1])

def list_roots(job):
    paths = [os.path.join(job["directory"], path) for path in job["paths"]] + [job["directory"]]
    return [job["root"] + os.path.normpath(path) for path in paths if os.path.isdir(job["root"] + path)]

def get_root_length(path, roots):
    return max([len(root) for root in roots if path.startswith(root.rstrip("/") + "/")] + [0])

def is_own_csv(entry):
    if entry.stat().st_mtime < request["start"] or entry.stat().st_mtime > request["end"]: return False
    with open(entry.path, "rb") as file: header = file.readline(4096).lower()
    return b"loss" in header and get_root_length(entry.path, roots) > get_root_length(entry.path, other_roots)

def is_own_events(entry, host, pid):
    node = request["job"].get("node")
    if not node: return pid in pids
    neighbour_roots = [root for job in request["otherJobs"] if job.get("node") in (node, "") for root in list_roots(job)]
    return host.split(".")[0] == node.split(".")[0] and get_root_length(entry.path, roots) > get_root_length(entry.path, neighbour_roots)

pids = set(map(str, request["pids"]))
for pid in request["pids"] if request["job"]["root"] else []:
    try: pids.update(re.findall(r"NSpid:.*\s(\d+)\n", open("/proc/%d/status" % pid).read()))
    except OSError: pass
roots = list_roots(request["job"])
other_roots = [root for job in request["otherJobs"] for root in list_roots(job)]
queue = collections.deque((root, 0) for root in roots)
visited, events, tables, entry_count, deadline = set(), [], [], 0, time.time() + MAX_SECONDS
while queue and entry_count < MAX_ENTRIES and time.time() < deadline:
    directory, depth = queue.popleft()
    if directory in visited: continue
    visited.add(directory)
    try: entries = list(itertools.islice(os.scandir(directory), MAX_ENTRIES_PER_DIRECTORY))
    except OSError: continue
    entry_count += len(entries)
    children = []
    for entry in entries:
        match = re.match(r"events\.out\.tfevents\.(\d+)\.(.*?)\.(\d+)\.\d+(\.\w+)?$", entry.name)
        try:
            if match and is_own_events(entry, *match.group(2, 3)) and request["start"] <= int(match.group(1)) <= request["end"]: events.append(entry.path)
            elif entry.name.endswith(".csv") and entry.is_file() and is_own_csv(entry): tables.append(entry.path)
            elif depth < MAX_DEPTH and entry.is_dir() and not SKIPPED.match(entry.name): children.append((-entry.stat().st_mtime, entry.path))
        except OSError: pass
    queue.extend((path, depth + 1) for _, path in sorted(children))
print(json.dumps(sorted(events) or (tables if len(tables) == 1 else [])))
`;

/**
 * Arguments: KIND PATH OFFSET CHECKSUM, where PATH "-" is stdin. Prints "START END CHECKSUM", then
 * an even sample of what follows START: lines of a log or a CSV file, or event records in Base64.
 * START is OFFSET, or 0 when the file has been replaced. The work is bounded for any file size.
 */
export const SAMPLE_METRICS_SCRIPT = String.raw`import base64, mmap, re, struct, sys, zlib
POINTS, WINDOW, MAX_LINE = 500, 131072, 600
MAX_RECORDS, SLICE_RECORDS, MAX_SCALAR_RECORD, MAX_TAGS, TAG_BYTES = 300000, 200, 2048, 16, 45000
kind, path, start, checksum = sys.argv[1], sys.argv[2], int(sys.argv[3]), int(sys.argv[4])
with open(0 if path == "-" else path, "rb") as file:
    data = file.read() if path == "-" or not file.read(1) else mmap.mmap(file.fileno(), 0, prot=mmap.PROT_READ)
size = len(data)
if start > size or zlib.crc32(data[:min(start, 256)]) != checksum: start = 0
stride = max(1, size // POINTS)

def find_line(position):
    low = max(0, position - MAX_LINE)
    first = max(low, data.rfind(b"\n", low, position) + 1, data.rfind(b"\r", low, position) + 1)
    return first, re.match(rb"[^\r\n]*", data[first:first + 2 * MAX_LINE]).group()

def sample_log():
    end = max(start, data.rfind(b"\n", max(start, size - WINDOW)) + 1, data.rfind(b"\r", max(start, size - WINDOW)) + 1)
    lines = {}
    def keep_line(position):
        first, line = find_line(position)
        lines[first] = line
        # The step of a loss can be on the bar before it, and its epoch on a heading.
        before = data[max(0, first - MAX_LINE):first].rstrip()
        epoch = data.rfind(b"poch", max(0, first - WINDOW), first) if b"poch" not in line else -1
        lines.update(find_line(other) for other in (max(0, first - MAX_LINE) + len(before) - 1, epoch) if other >= 0)
    for offset in range(start, end, stride):
        limit = min(end, offset + min(stride + 3, WINDOW))
        for word in (b"oss", b"val", b"Val", b"test"):
            position = data.find(word, offset, limit)
            for _ in range(8):
                if position < 0: break
                first, line = find_line(position)
                if b"oss" in line:
                    keep_line(position)
                    break
                position = data.find(word, max(position + 1, first + len(line)), limit)
    position = data.rfind(b"oss", max(start, end - WINDOW), end)
    if position >= 0: keep_line(position)
    return end, [lines[first] for first in sorted(lines)]

def sample_csv():
    header_end = data.find(b"\n", 0, WINDOW) + 1
    end = max(start, data.rfind(b"\n") + 1)
    rows, position = [data[:header_end].rstrip()], max(start, header_end)
    while position < end:
        limit = data.find(b"\n", min(position + stride, end - 1)) + 1
        # Training and validation rows fill different columns, so keep one of each.
        lines = data[max(position, limit - 8192):limit].splitlines()[int(limit - position > 8192):]
        kept = {tuple(map(bool, line.split(b","))): index for index, line in enumerate(lines)}
        rows += [lines[index] for index in sorted(kept.values())[-4:]]
        position = limit
    return end, rows

# A record is a length, its checksum, an Event and its checksum. Only the first tag is read here.
TAG = re.compile(rb"\t.{8}(?:\x10[\x80-\xff]*.)?\*[\x80-\xff]*.\n[\x80-\xff]*.\n(.)", re.S)
HEADER = re.compile(rb"\0{5}.{4}\t.{7}A", re.S)

def walk_records(position, count, tags):
    for _ in range(count):
        if position + 12 > size: return position, True
        length = struct.unpack_from("<Q", data, position)[0]
        if position + 16 + length > size: return position, True
        match = length < MAX_SCALAR_RECORD and TAG.match(data, position + 12)
        if match: tags.setdefault(data[match.end():match.end() + match.group(1)[0]], []).append((position + 12, length))
        position += 16 + length
    return position, False

def find_record(position):
    for match in HEADER.finditer(data, position, position + 8 * WINDOW):
        header, crc = data[match.start() - 3:match.start() + 9], 0xffffffff
        for byte in header[:8]:
            crc ^= byte
            for _ in range(8): crc = (crc >> 1) ^ (0x82f63b78 if crc & 1 else 0)
        crc ^= 0xffffffff
        if header[8:] == struct.pack("<I", ((crc >> 15 | crc << 17) + 0xa282ead8) & 0xffffffff): return match.start() - 3

def sample_events():
    tags = {}
    end, is_complete = walk_records(start, MAX_RECORDS, tags)
    if not is_complete:
        tags, end = {}, start
        for offset in list(range(start, size, stride)) + [size - 4096]:
            position = end if offset <= end else find_record(offset)
            if position is not None: end = walk_records(position, SLICE_RECORDS, tags)[0]
    kept = []
    for tag in sorted(tags, key=lambda tag: (b"loss" not in tag.lower(), -len(tags[tag])))[:MAX_TAGS]:
        records = tags[tag]
        count = max(1, min(POINTS, TAG_BYTES // records[0][1]))
        kept += set(records[::-(-len(records) // count)] + records[-1:])
    return end, [base64.b64encode(data[first:first + length]) for first, length in sorted(kept)]

end, lines = {"log": sample_log, "csv": sample_csv, "events": sample_events}[kind]()
sys.stdout.buffer.write(b"\n".join([b"%d %d %d" % (start, end, zlib.crc32(data[:min(end, 256)]))] + lines))
`;
