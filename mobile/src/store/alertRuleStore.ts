import { z } from 'zod';

import {
  alertRuleSchema,
  findRule,
  type AlertMetric,
  type AlertRule,
} from '../services/alerts/alertRules';
import { splitByField } from '../services/storage/profileRows';
import type { RecordRegistry } from '../services/storage/RecordRegistry';

export type AlertRuleStore = ReturnType<typeof createAlertRuleStore>;

/** Holds only the rules that differ from their default. */
export function createAlertRuleStore({ records }: { records: RecordRegistry }) {
  const record = records.defineProfileRecord<AlertRule[]>({
    key: 'alertRules',
    label: 'alert rules',
    schema: z.array(alertRuleSchema),
    splitSharedRow: splitByField('profileId'),
    defaultValue: [],
  });

  function getRule(profileId: string, metric: AlertMetric): AlertRule {
    return findRule(record.getValue(profileId), profileId, metric);
  }

  function updateRule(profileId: string, metric: AlertMetric, changes: Partial<AlertRule>) {
    return record.updateValue(profileId, (rules) => [
      ...rules.filter((rule) => rule.metric !== metric),
      { ...findRule(rules, profileId, metric), ...changes },
    ]);
  }

  return { store: record.store, getRule, updateRule };
}
