import type { QueueEntry } from '@dogear/client';
import { daySchema, subjectOf, type Command, type RecordEntry } from '@dogear/domain';
import { t } from '@/lib/i18n';
import { spellDay } from '@/lib/wording/dates';
import { dotted } from '@/lib/wording/dogs';
import { recordDay, recordTitle } from '@/lib/wording/medical';

type Change = Pick<QueueEntry, 'command' | 'subjectName'>;

const VALUE_WORDS: Record<string, string> = { status: 'status', sex: 'sex', sourceType: 'source' };

export const subjectNameOf = ({ command, subjectName }: Change) =>
  subjectName || t(`changes.unnamed.${subjectOf(command).kind}`);

export const titleOf = (change: Change) =>
  t(`changes.command.${change.command.type}`, { name: subjectNameOf(change) });

function spellValue(field: string, value: unknown): string {
  if (typeof value === 'boolean') return t(value ? 'dogs.answer.yes' : 'dogs.answer.no');
  const text = String(value ?? '');
  if (daySchema.safeParse(text).success) return spellDay(text);
  return field in VALUE_WORDS ? t(`dogs.${VALUE_WORDS[field]}.${text}`, text) : text;
}

function spellRecord({ type, name = null, step = null, result, date, dateUnknown }: RecordEntry) {
  return dotted(
    recordTitle({ type, name, step }),
    result && t(`medical.result.${result}`),
    date && recordDay({ date, dateUnknown: Boolean(dateUnknown) }),
  );
}

/** What the user typed into a change, as labelled lines, so that none of it is out of reach. */
export function typedValuesOf(command: Command, onlyFields?: string[]): string[] {
  const body: object = ('body' in command && command.body) || {};
  const fields = Object.entries(body).flatMap(([field, value]) => {
    const label = t([`dogs.field.${field}`, `changes.field.${field}`], { defaultValue: '' });
    const text = spellValue(field, value);
    const shown = onlyFields ? onlyFields.includes(field) : text !== '';
    return label && shown ? [`${label}: ${text || t('changes.cleared')}`] : [];
  });
  const records = (command.type === 'finishIntake' && command.body.records) || [];
  const asked = records.filter(
    (_, position) => onlyFields?.includes(`records.${position}`) ?? true,
  );
  return [...fields, ...asked.map(spellRecord)];
}
