import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useRuntime } from '../../hooks/useRuntime';
import {
  createRuleFormSchema,
  METRIC_DEFINITIONS,
  type AlertRule,
} from '../../services/alerts/alertRules';
import { FormSheet } from '../ui/FormSheet';
import { FormTextField } from '../ui/FormTextField';
import { SwitchRow } from '../ui/ListRow';
import { ListSection } from '../ui/ListSection';

export function AlertRuleSheet({ rule, onDismiss }: { rule: AlertRule; onDismiss(): void }) {
  const { alertRules } = useRuntime();
  const definition = METRIC_DEFINITIONS[rule.metric];
  const [enabled, setEnabled] = useState(rule.enabled);
  const [isMuted, setIsMuted] = useState(rule.isMuted);
  const form = useForm({
    resolver: zodResolver(createRuleFormSchema(rule.metric)),
    defaultValues: { threshold: String(rule.threshold), durationSec: String(rule.durationSec) },
  });
  const direction = definition.firesBelowThreshold ? 'when utilisation is below' : 'above';
  return (
    <FormSheet
      title={definition.label}
      form={form}
      onDismiss={onDismiss}
      onSave={(fields) =>
        alertRules.updateRule(rule.profileId, rule.metric, { ...fields, enabled, isMuted })
      }
    >
      <ListSection>
        <SwitchRow title="Watch this" value={enabled} onChange={setEnabled} />
        <SwitchRow
          title="Show a banner"
          value={!isMuted}
          onChange={(isShown) => setIsMuted(!isShown)}
        />
      </ListSection>
      {definition.unit && (
        <FormTextField
          name="threshold"
          label={`Threshold (${definition.unit})`}
          hint={`Alerts ${direction} this value. Default: ${definition.threshold}.`}
          keyboardType="decimal-pad"
          selectTextOnFocus
        />
      )}
      <FormTextField
        name="durationSec"
        label="Duration (seconds)"
        hint={`How long it must last. Default: ${definition.durationSec}.`}
        keyboardType="number-pad"
        selectTextOnFocus
      />
    </FormSheet>
  );
}
