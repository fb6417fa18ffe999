import { useState } from 'react';

import type { InputRequest, InputResponse } from '../../types/prompt';
import { AppDialog } from '../ui/AppDialog';
import { Callout } from '../ui/Callout';
import { LinkedText } from '../ui/LinkedText';
import { CheckboxRow } from '../ui/ListRow';
import { TextField } from '../ui/TextField';

interface InputDialogProps {
  request: InputRequest;
  respond(response: InputResponse | null): void;
}

export function InputDialog({ request, respond }: InputDialogProps) {
  const [values, setValues] = useState(request.fields.map((field) => field.initialValue ?? ''));
  const [isOptionChecked, setIsOptionChecked] = useState(false);
  const submitValues = () => respond({ values, isOptionChecked });

  return (
    <AppDialog
      title={request.title}
      subtitle={request.subtitle}
      onDismiss={() => respond(null)}
      actions={[
        { label: 'Cancel', variant: 'secondary', onPress: () => respond(null) },
        { label: request.submitLabel, onPress: submitValues },
      ]}
    >
      {request.message ? <LinkedText text={request.message} /> : null}
      {request.error !== undefined && <Callout tone="error" message={request.error} />}
      {request.fields.map((field, index) => (
        <TextField
          key={index}
          label={field.label}
          isSecret={field.isSecret}
          inputMode={field.isNumeric ? 'numeric' : undefined}
          autoFocus={index === 0}
          value={values[index]}
          onChangeText={(text) =>
            setValues(values.map((value, valueIndex) => (valueIndex === index ? text : value)))
          }
          onSubmitEditing={index === values.length - 1 ? submitValues : undefined}
        />
      ))}
      {request.optionLabel !== undefined && (
        <CheckboxRow
          isFlush
          title={request.optionLabel}
          value={isOptionChecked}
          onChange={setIsOptionChecked}
        />
      )}
    </AppDialog>
  );
}
