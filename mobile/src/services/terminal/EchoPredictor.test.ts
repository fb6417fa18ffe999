import { EchoPredictor } from './EchoPredictor';

const LATENCY_MS = 200;

let predictor, time;

const createLine = (text, row = 0) => ({
  row,
  cursorColumn: text.length,
  cells: [...text.padEnd(20)],
});
const typeKeys = (...keys) => keys.forEach((key) => predictor.addInput(key, time));
const printLine = (text, row?) =>
  predictor.observeLine(createLine(text, row), (time += LATENCY_MS));

/** The predicted line with a bar at the cursor. */
function getShownText() {
  const { cells, cursorColumn } = predictor.getPrediction()?.predicted ?? {};
  return (
    cells && [...cells.slice(0, cursorColumn), '|', ...cells.slice(cursorColumn)].join('').trimEnd()
  );
}

beforeEach(() => {
  time = 0;
  predictor = new EchoPredictor(createLine('$ '));
  predictor.setLatency(LATENCY_MS);
});

test('shows nothing before the first echo', () => {
  typeKeys('l', 's');
  expect(getShownText()).toBeUndefined();
});

test('takes no mask character for an echo', () => {
  typeKeys('*', 'x');
  printLine('$ *');
  expect(getShownText()).toBeUndefined();
});

describe('after an echo', () => {
  beforeEach(() => {
    typeKeys('l');
    printLine('$ l');
  });

  test.each([
    ['characters', ['s', ' ', 'ä'], '$ ls ä|'],
    ['Backspace', ['s', 'x', '\x7f'], '$ ls|'],
    ['Left', ['s', '\x1b[D', 'e'], '$ le|s'],
    ['Right', ['s', '\x1bOD', '\x1bOD', '\x1bOC'], '$ l|s'],
    ['no Backspace into the prompt', ['\x7f', '\x7f'], '$ |'],
  ])('predicts %s', (_name, keys, expected) => {
    typeKeys(...keys);
    expect(getShownText()).toBe(expected);
  });

  test('shows nothing at a password prompt after Enter', () => {
    typeKeys('\r');
    printLine('Password: ', 1);
    typeKeys('s', 'e');
    expect(getShownText()).toBeUndefined();
  });

  test('takes no late echo of the command for an echo of the password', () => {
    typeKeys('s', '\r', 's', 'e');
    printLine('$ ls');
    expect(getShownText()).toBeUndefined();
  });

  test('withdraws a key that is not echoed in time', () => {
    typeKeys('s');
    predictor.expireKeys(predictor.getDeadline());
    typeKeys('x');
    expect(getShownText()).toBeUndefined();
  });

  test('shows nothing once it is turned off', () => {
    predictor.setLatency(null);
    typeKeys('s');
    expect(getShownText()).toBeUndefined();
  });
});
