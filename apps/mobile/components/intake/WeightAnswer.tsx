import { weightSchema } from '@dogear/domain';
import { useAnswer } from '@/hooks/use-answer';
import { t } from '@/lib/i18n';
import { spellWeight } from '@/lib/wording/dogs';
import { AnswerText } from './AnswerFields';

export function WeightAnswer({ name = 'weightLb', next }: { name?: string; next?: string }) {
  const typed = useAnswer(name);
  const pounds = weightSchema.safeParse(typed).data ?? null;
  const value = String(pounds) !== typed && spellWeight(pounds);
  return (
    <AnswerText
      name={name}
      next={next}
      label={t('dogs.field.weightLb')}
      keyboard="figures"
      hint={value ? t('intake.identity.readAs', { value }) : t('intake.identity.weightHint')}
    />
  );
}
