import { traits } from '@dogear/domain';
import { Panel } from '@/components/ui/Panel';
import { t } from '@/lib/i18n';
import { AnswerChips, AnswerText } from './AnswerFields';
import { yesNoChoices } from './choices';

export function BehaviorFields() {
  return (
    <Panel>
      {traits.map((name) => (
        <AnswerChips
          key={name}
          name={name}
          label={t(`dogs.field.${name}`)}
          choices={yesNoChoices}
        />
      ))}
      <AnswerText name="behaviorNotes" label={t('dogs.field.behaviorNotes')} keyboard="notes" />
    </Panel>
  );
}
