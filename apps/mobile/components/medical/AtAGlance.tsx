import {
  glanceRecords,
  medicalGlance,
  preventativeNamed,
  type Day,
  type DogFile,
  type Glance,
} from '@dogear/domain';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { RowGroup } from '@/components/ui/RowGroup';
import { useStack } from '@/hooks/use-go';
import { useToday } from '@/hooks/use-today';
import { t } from '@/lib/i18n';
import { dotted } from '@/lib/wording/dogs';
import { recordDay, spellDue } from '@/lib/wording/medical';
import { stateLooks } from './looks';
import { upperFirst } from 'es-toolkit/string';

function detailOf({ topic, record, dueDate }: Glance, today: Day) {
  if (!record) return null;
  const product = topic === 'preventative' && record.name;
  const fleasOnly = product && preventativeNamed(product).covers.join() === 'fleas';
  return upperFirst(
    dotted(
      fleasOnly ? t('medical.glance.fleasOnly', { product }) : product,
      record.result && t(`medical.result.${record.result}`),
      dueDate ? spellDue(dueDate, today) : recordDay(record),
    ),
  );
}

/** What is due opens its next dose, what is settled its record, and what is missing a new one. */
function targetOf({ topic, state, record, dueDate }: Glance) {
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
            trailing={<Pill {...stateLooks[state]} label={t(`medical.state.${word}`)} />}
            onPress={() => stack.navigate('RecordEditor', { dogId, ...targetOf(glance) })}
          />
        );
      })}
      <ListRow
        title={t('medical.topic.chip')}
        trailing={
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
