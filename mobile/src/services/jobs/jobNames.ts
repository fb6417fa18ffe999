import { shortenCommand } from './findJobRoot';

// Only the values of these options can enter a name, which is stored. Each list is by priority.
const RUN_NAME_OPTIONS = [
  /^(wandb_)?(run|exp|experiment|job)(_name|_id)?$|^name$/,
  /^(out|output|save|log|logging|run|work|checkpoint|ckpt)_?(dir|path)$/,
];
const DETAIL_OPTIONS = [
  /^(config|cfg)(_name|_file|_path)?$/,
  /^(suite|task|tasks|dataset|model|model_name|model_name_or_path|arch)$/,
  /^(lr|learning_rate|fold|seed)$/,
];
const GENERIC_NAME_PATTERN =
  /^(out|outputs?|runs?|logs?|results?|checkpoints?|ckpts?|models?|tmp|nohup|train|main|stdout|\.*)$/;
// Short enough and plain enough not to be a token or a URL with a login.
const SAFE_VALUE_PATTERN = /^(?!.*[A-Za-z0-9]{20})[\w.+-]{1,40}$/;

interface CommandOption {
  /** As typed, up to its value: "--suite " or "model=". */
  prefix: string;
  name: string;
  value: string;
}

function getBaseName(path: string): string {
  return path.replace(/\/+$/, '').replace(/.*\//, '');
}

/** "--lr 1e-4", "--lr=1e-4" and Hydra's "lr=1e-4". */
function parseOptions(command: string): CommandOption[] {
  return [...command.matchAll(/ (--([\w.-]+)[ =]|\+?([\w.]+)=)([^\s-]\S*)/g)].map(
    ([, prefix = '', optionName, key, value = '']) => ({
      prefix,
      name: (optionName ?? key ?? '').replace(/.*\./, '').replaceAll('-', '_'),
      value: /:\/\/|[?@]/.test(value) ? '' : getBaseName(value),
    }),
  );
}

function findOptions(command: string, patterns: RegExp[]): CommandOption[] {
  const options = parseOptions(command).filter(({ value }) => SAFE_VALUE_PATTERN.test(value));
  return patterns.flatMap((pattern) => options.filter(({ name }) => pattern.test(name)));
}

/** The program and its script or module, without other arguments. */
export function getJobTitle(command: string): string {
  const programText = shortenCommand(command);
  const [title = ''] = /^python[\d.]* (-[a-bd-z] )*[\w./-]+|^\S*/.exec(programText) ?? [];
  return title.replace(/ \S*\//, ' ');
}

/** "python -u train.py" becomes "train.py". */
export function getScriptName(title: string): string {
  return title.replace(/^python[\d.]* (-\w )*(?=[^-])/, '');
}

/** The most telling name that is not one of `usedNames`. */
export function createJobName(command: string, logPaths: string[], usedNames: string[]): string {
  const script = getScriptName(getJobTitle(command));
  const runNames = findOptions(command, RUN_NAME_OPTIONS)
    .map(({ value }) => value)
    .filter((name) => !GENERIC_NAME_PATTERN.test(name));
  const details = findOptions(command, DETAIL_OPTIONS).map(
    ({ prefix, value }) => `${script} ${prefix}${value}`,
  );
  const logNames = logPaths
    .map((path) => getBaseName(path).replace(/\.\w+$/, ''))
    .filter((name) => !GENERIC_NAME_PATTERN.test(name) && !script.startsWith(name))
    .map((name) => `${script} (${name})`);
  const [firstName = script, ...otherNames] = [...runNames, ...details, ...logNames];
  const numberedNames = usedNames.map((_name, index) => `${firstName} #${index + 2}`);
  return (
    [firstName, ...otherNames, ...numberedNames].find((name) => !usedNames.includes(name)) ??
    firstName
  );
}

/** The arguments that can name a directory, for the search for metric files. */
export function listPathArguments(command: string): string[] {
  return command
    .split(' ')
    .slice(1)
    .map((argument) => argument.replace(/^[^/]*=/, ''))
    .filter((argument) => /^[^-]/.test(argument) && !/^[\d.e-]+$/.test(argument));
}
