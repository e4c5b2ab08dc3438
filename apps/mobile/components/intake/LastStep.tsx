import { readIntake, stepAsking } from '@dogear/domain';
import { PhotoGrid } from '@/components/pictures/PhotoGrid';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useAnswerSheet, useSheet } from '@/hooks/use-answer';
import { useToday } from '@/hooks/use-today';
import { t } from '@/lib/i18n';
import { stepTitle, summaryLines } from '@/lib/wording/intake';

interface LastStepProps {
  draftId: string;
  onJump: (step: number) => void;
}

/** Photos, and a summary of the other steps with whatever still stands in the way of Finish. */
export function LastStep({ draftId, onJump }: LastStepProps) {
  const sheet = useAnswerSheet();
  const today = useToday();
  const answers = useSheet((state) => state.answers);
  const reading = readIntake(draftId, answers, today);

  function summaryRow(line: string, position: number) {
    const step = position + 1;
    const faults = Object.entries(reading.errors).filter(([key]) => stepAsking(key) === step);
    return (
      <ListRow
        key={step}
        title={stepTitle(step)}
        detail={line || (faults.length === 0 ? t('intake.summary.empty') : null)}
        onPress={() => onJump(step)}
      >
        {faults.map(([key, message]) => (
          <AppText key={key} kind="detail" tone="danger">
            {message}
          </AppText>
        ))}
      </ListRow>
    );
  }

  return (
    <>
      <PhotoGrid
        dogId={draftId}
        firstPhotoId={reading.profile.firstPhotoId ?? null}
        onMakeFirst={(firstPhotoId) => sheet.pick({ firstPhotoId })}
      />
      <RowGroup label={t('intake.summary.title')} footnote={t('intake.summary.outcome')}>
        {summaryLines(reading, today).map(summaryRow)}
      </RowGroup>
    </>
  );
}
