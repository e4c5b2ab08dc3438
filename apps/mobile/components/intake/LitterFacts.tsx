import { litterRecords, type DogFile } from '@dogear/domain';
import { uniq } from 'es-toolkit/array';
import { AppText } from '@/components/ui/AppText';
import { Group } from '@/components/ui/Group';
import { Panel } from '@/components/ui/Panel';
import { useToday } from '@/hooks/use-today';
import { t } from '@/lib/i18n';
import { spellDay } from '@/lib/wording/dates';
import { dotted, spellAge } from '@/lib/wording/dogs';
import { recordTitle } from '@/lib/wording/medical';

/** What every littermate will share with this dog. */
export function LitterFacts({ file }: { file: DogFile }) {
  const { dog } = file;
  const given = litterRecords(file).map(recordTitle);
  const facts = dotted(
    dog.breed,
    spellAge(dog, useToday()),
    dog.sourceType && t(`dogs.source.${dog.sourceType}`),
    t('dogs.takenIn', { day: spellDay(dog.intakeDate) }),
    ...uniq(given),
  );
  return (
    <Group
      label={t('intake.litter.copied', { name: dog.name })}
      footnote={t('intake.litter.notCopied')}
    >
      <Panel>
        <AppText kind="detail">{facts}</AppText>
      </Panel>
    </Group>
  );
}
