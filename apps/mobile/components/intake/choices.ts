import { sexes, sourceTypes, traitAnswers } from '@dogear/domain';
import { t } from '@/lib/i18n';

export const sexChoices = sexes.map((value) => ({ value, label: t(`dogs.sex.${value}`) }));

export const sourceChoices = sourceTypes.map((value) => ({
  value,
  label: t(`dogs.source.${value}`),
}));

export const yesNoChoices = traitAnswers.map((value) => ({
  value,
  label: t(`dogs.answer.${value}`),
}));
