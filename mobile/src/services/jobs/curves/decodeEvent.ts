import { PbfReader } from 'pbf';

// Field numbers of event.proto, summary.proto and tensor.proto in TensorBoard.
const EVENT_FIELDS = { step: 2, summary: 5 };
const SUMMARY_VALUE_FIELD = 1;
const VALUE_FIELDS = { tag: 1, simpleValue: 2, tensor: 8 };
const TENSOR_FIELDS = { type: 1, content: 4, floatValues: 5, doubleValues: 6 };
const DT_FLOAT = 1;
const DT_DOUBLE = 2;

interface SummaryValue {
  tag: string;
  /** Null for an image, a histogram or any other tensor that is not one number. */
  value: number | null;
}

interface Tensor {
  type: number;
  values: number[];
}

export interface ScalarEvent {
  step: number;
  values: SummaryValue[];
}

// PbfReader skips a field that a callback does not read.
function readTensorField(field: number, tensor: Tensor, reader: PbfReader): void {
  if (field === TENSOR_FIELDS.type) tensor.type = reader.readVarint();
  else if (field === TENSOR_FIELDS.floatValues) reader.readPackedFloat(tensor.values);
  else if (field === TENSOR_FIELDS.doubleValues) reader.readPackedDouble(tensor.values);
  else if (field === TENSOR_FIELDS.content && tensor.type === DT_FLOAT)
    reader.readPackedFloat(tensor.values);
  else if (field === TENSOR_FIELDS.content && tensor.type === DT_DOUBLE)
    reader.readPackedDouble(tensor.values);
}

function readValueField(field: number, result: SummaryValue, reader: PbfReader): void {
  if (field === VALUE_FIELDS.tag) result.tag = reader.readString();
  else if (field === VALUE_FIELDS.simpleValue) result.value = reader.readFloat();
  else if (field === VALUE_FIELDS.tensor) {
    const { values } = reader.readMessage<Tensor>(readTensorField, { type: 0, values: [] });
    result.value = values.length === 1 ? (values[0] ?? null) : null;
  }
}

function readSummaryField(field: number, values: SummaryValue[], reader: PbfReader): void {
  if (field === SUMMARY_VALUE_FIELD)
    values.push(reader.readMessage<SummaryValue>(readValueField, { tag: '', value: null }));
}

function readEventField(field: number, event: ScalarEvent, reader: PbfReader): void {
  if (field === EVENT_FIELDS.step) event.step = reader.readVarint(true);
  else if (field === EVENT_FIELDS.summary) reader.readMessage(readSummaryField, event.values);
}

export function decodeEvent(bytes: Uint8Array): ScalarEvent {
  return new PbfReader(bytes).readFields<ScalarEvent>(readEventField, { step: 0, values: [] });
}
