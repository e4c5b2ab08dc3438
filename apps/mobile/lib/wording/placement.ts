import {
  currentAdopter,
  dateOf,
  outcomeDay,
  type Adopter,
  type Day,
  type DogFile,
  type DogStatus,
  type FosterHome,
  type HistoryEntry,
} from '@dogear/domain';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { t } from '@/lib/i18n';
import { spellDay } from './dates';
import { dotted } from './dogs';

const spellMonth = (day: Day, today: Day) =>
  format(dateOf(day), isSameYear(dateOf(day), dateOf(today)) ? 'MMMM' : 'MMMM yyyy');

/** How an application stands or ended, under its applicant's name. */
export function spellOutcome(adopter: Adopter): string {
  const { outcome, adoptedDate } = adopter;
  const last = t(`placement.outcome.${outcome ?? 'open'}`, { day: spellDay(outcomeDay(adopter)) });
  if (outcome !== 'returned' || !adoptedDate) return last;
  return `${t('placement.outcome.adopted', { day: spellDay(adoptedDate) })}\n${last}`;
}

/** One line of someone's past with the rescue: "Adopted Biscuit in March", "Returned Max: moving". */
export function spellApplication(application: Adopter & { dogName: string }, today: Day): string {
  const { outcome, dogName: dog, endNote: note } = application;
  const what = t(`placement.known.${outcome ?? 'open'}`, { dog });
  return note
    ? t('placement.known.why', { what, note })
    : t('placement.known.when', { what, month: spellMonth(outcomeDay(application), today) });
}

/** What happened in one move of a dog's story. */
export function spellMove({ adopters }: DogFile, entry: HistoryEntry): string {
  const name = entry.fosterName ?? adopters.find(({ id }) => id === entry.adopterId)?.name;
  return t(`placement.move.${entry.reason}`, {
    name,
    from: t(`dogs.status.${entry.from}`),
    ...(!name && { context: 'nobody' }),
  });
}

/** Who has the dog and who wants it, in one line. */
export function spellWhereabouts(file: DogFile, fosterName: string | undefined): string {
  const { adoptedDate } = file.dog;
  const name = currentAdopter(file)?.name;
  if (adoptedDate) {
    const day = spellDay(adoptedDate);
    return name ? t('placement.adoptedBy', { name, day }) : t('dogs.adoptedOn', { day });
  }
  return dotted(
    fosterName && t('placement.fosteredBy', { name: fosterName }),
    name && t('placement.move.applied', { name }),
  );
}

export const spellNewStatus = (dog: string, status: DogStatus) =>
  t('placement.nowIs', { dog, status: t(`dogs.status.${status}`) });

export const spellFosteredDogs = ({ dogs }: FosterHome) => dogs.map(({ name }) => name).join(', ');
