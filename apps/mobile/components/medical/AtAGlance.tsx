import {
  glanceRecords,
  medicalGlance,
  preventativeNamed,
  type Day,
  type DogFile,
  type Glance,
} from '@dogear/domain';
import { upperFirst } from 'es-toolkit/string';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { RowGroup } from '@/components/ui/RowGroup';
import { useStack } from '@/hooks/use-go';
import { useToday } from '@/hooks/use-today';
import { t } from '@/lib/i18n';
import { spellDay } from '@/lib/wording/dates';
import { dotted } from '@/lib/wording/dogs';
import { recordDay, spellDue, taskName } from '@/lib/wording/medical';
import { stateLooks } from './looks';

function detailOf({ topic, state, record, dueDate, step }: Glance, today: Day) {
  if (step && step.task !== 'positive') {
    return dotted(taskName(step.task), spellDue(step.dueDate, today));
  }
  if (!record) return null;
  const next =
    dueDate &&
    (state === 'current'
      ? t('medical.glance.next', { day: spellDay(dueDate) })
      : spellDue(dueDate, today));
  const product = topic === 'preventative' && record.name;
  const fleasOnly = product && preventativeNamed(product).covers.join() === 'fleas';
  return upperFirst(
    dotted(
      fleasOnly ? t('medical.glance.fleasOnly', { product }) : product,
      record.result && t(`medical.result.${record.result}`),
      next ?? recordDay(record),
    ),
  );
}

/** What is due opens its next dose, what is settled its record, and what is missing a new one. */
function targetOf({ topic, state, record, dueDate, step }: Glance) {
  if (step) return { follows: step.recordId };
  if (!record || state === 'unknown') return glanceRecords[topic];
  return dueDate && state !== 'current' ? { follows: record.id } : { recordId: record.id };
}

export function AtAGlance({ file }: { file: DogFile }) {
  const stack = useStack();
  const today = useToday();
  const { id: dogId, microchip } = file.dog;
  return (
    <RowGroup>
      {medicalGlance(file, today).map((glance) => {
        const { topic, state } = glance;
        const word = topic === 'spayNeuter' && state === 'current' ? 'done' : state;
        return (
          <ListRow
            key={topic}
            title={t(`medical.topic.${topic}`)}
            detail={detailOf(glance, today)}
            trailing={null}
            badge={<Pill {...stateLooks[state]} label={t(`medical.state.${word}`)} />}
            onPress={() =>
              glance.step?.task === 'positive'
                ? stack.navigate('StartTreatment', { dogId })
                : stack.navigate('RecordEditor', { dogId, ...targetOf(glance) })
            }
          />
        );
      })}
      <ListRow
        title={t('medical.topic.chip')}
        trailing={null}
        badge={
          <Pill
            {...stateLooks[microchip ? 'current' : 'unknown']}
            label={t(microchip ? 'medical.state.onFile' : 'medical.state.unknown')}
          />
        }
        onPress={() => stack.navigate('EditProfile', { dogId })}
      />
    </RowGroup>
  );
}
