import { Panel } from '@/components/ui/Panel';
import { useTypedAge } from '@/hooks/use-typed-age';
import { t } from '@/lib/i18n';
import { AnswerChips, AnswerText } from './AnswerFields';
import { sourceChoices } from './choices';

export function SourceFields() {
  const { birthDate } = useTypedAge();
  return (
    <Panel>
      <AnswerText
        dated
        name="intakeDate"
        label={t('dogs.field.intakeDate')}
        follows={{ event: 'birth', day: birthDate }}
      />
      <AnswerChips
        name="sourceType"
        label={t('dogs.field.sourceType')}
        choices={sourceChoices}
        // No chip says "unknown", so a second tap takes a choice back.
        changes={(choice, { sourceType }) => ({ sourceType: choice === sourceType ? '' : choice })}
      />
      <AnswerText
        name="shelterId"
        label={t('dogs.field.shelterId')}
        hint={t('intake.source.shelterIdHint')}
        keyboard="code"
      />
      <AnswerText name="sourceNotes" label={t('dogs.field.sourceNotes')} keyboard="notes" />
    </Panel>
  );
}
