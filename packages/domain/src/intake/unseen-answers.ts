import { omit, pickBy } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import type { Instant } from '../common/day.ts';
import { derivedId } from '../common/ids.ts';
import { isBlank, writtenSince } from '../common/last-write.ts';
import { momentOf, type WriteContext } from '../common/write.ts';
import type { FinishBody, ProfilePatch } from '../dogs/dog-inputs.ts';
import type { Dog } from '../dogs/dog.ts';
import type { RecordEntry } from '../medical/record-inputs.ts';
import {
  answersOfProfile,
  changedFields,
  fieldsFrom,
  profileQuestions,
} from './profile-answers.ts';
import type { RawAnswers, SeenDraft } from './progress.ts';
import { readIntake } from './wizard.ts';

/** A positive test and a person's own words are never given up for another's answer. */
export const staysBeside = (entry: RecordEntry, other?: RecordEntry) =>
  (entry.result === 'positive' && other?.result !== 'positive') ||
  (entry.type === 'note' && !(other?.notes ?? '').includes(entry.notes ?? ''));

export const secondAnswerId = (id: string) => derivedId(id, 'second result');

/** A client of the API may set a draft's field and not the answer behind it. */
function answersOfDraft(draft: Dog): RawAnswers {
  const clockOf = (key: string) => draft.editedAt?.[key] ?? '';
  const setDirectly = Object.values(profileQuestions)
    .flat()
    .filter((key) => clockOf(key) > clockOf(`answers.${key}`));
  return { ...draft.intake?.answers, ...answersOfProfile(fieldsFrom(draft, setDirectly)) };
}

const unseenAnswers = (draft: Dog, { answers, changed }: SeenDraft, at: Instant) =>
  pickBy(
    answersOfDraft(draft),
    (answer, key) =>
      answer !== (answers[key] ?? '') &&
      (!changed.includes(key) || writtenSince(draft, `answers.${key}`, null, at)),
  ) as RawAnswers;

const sameIn = (records: RecordEntry[], { id }: RecordEntry) =>
  records.find((record) => record.id === id);

/** Makes to `sent` the changes that lead from `seen` to `latest`. */
function correctRecords(sent: RecordEntry[], seen: RecordEntry[], latest: RecordEntry[]) {
  const isCorrected = (entry: RecordEntry) => !isEqual(sameIn(seen, entry), sameIn(latest, entry));
  const lost: string[] = [];
  const kept = sent.flatMap((entry, position) => {
    if (!entry.id || !isCorrected(entry)) return entry;
    if (staysBeside(entry, sameIn(latest, entry)))
      return { ...entry, id: secondAnswerId(entry.id) };
    if (entry.type !== 'note' || !sameIn(latest, entry)) lost.push(`records.${position}`);
    return [];
  });
  return { records: [...kept, ...latest.filter(isCorrected)], lost };
}

/** A finish, with the valid answers that reached the draft after its author last saw it. */
export function withUnseenAnswers(draft: Dog, sent: FinishBody, context: WriteContext) {
  const { seenDraft } = sent;
  const unseen = seenDraft ? unseenAnswers(draft, seenDraft, momentOf(sent, context).at) : {};
  if (!seenDraft || Object.keys(unseen).length === 0) return { body: sent, lostFields: [] };
  const read = (answers: RawAnswers) => readIntake(draft.id, answers, context.latestDay);
  const seen = seenDraft.answers;
  const latest = { ...seen, ...omit(unseen, Object.keys(read({ ...seen, ...unseen }).errors)) };

  const corrections = changedFields(seen, latest, context.latestDay);
  const lostProfile = (Object.keys(corrections) as (keyof ProfilePatch)[]).filter(
    (field) => !isBlank(sent[field]) && sent[field] !== corrections[field],
  );
  const { records, lost } = correctRecords(
    sent.records ?? [],
    read(seen).records,
    read(latest).records,
  );
  return { body: { ...sent, ...corrections, records }, lostFields: [...lostProfile, ...lost] };
}
