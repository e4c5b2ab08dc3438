import { overruledAnswers, type SyncPage } from '@dogear/domain';
import type { Phone } from './phone.ts';
import type { Notice } from './state.ts';

export async function tell(phone: Phone, notices: Notice[]): Promise<void> {
  const fresh = notices.filter(({ id }) => !phone.notices.find(id));
  if (fresh.length === 0) return;
  await phone.notices.put(fresh);
  for (const notice of fresh) phone.onEvent({ type: 'notice', notice });
}

/** Moves, new to this phone, by which a teammate replaced one of this user's without having seen it. */
export function overridesIn({ copy, store }: Phone, page: SyncPage): Notice[] {
  const { uid } = store.getState().member;
  return page.files.flatMap(({ dog, history }) => {
    const known = copy.dogs.get(dog.id)?.historyLength ?? history.length;
    return history.flatMap((move, position): Notice[] =>
      position >= known && move.overrides?.includes(uid)
        ? [
            {
              id: `${dog.id}-${position}`,
              at: page.now,
              subjectName: dog.name,
              kind: 'overridden',
              dogId: dog.id,
              move,
            },
          ]
        : [],
    );
  });
}

/** Answers typed on this phone, in whose place a teammate has just finished the intake with others. */
export function overruledIn({ copy, drafts, today }: Phone, page: SyncPage): Notice[] {
  return drafts.all().flatMap(({ id: dogId, at: updatedAt, answers }): Notice[] => {
    const file = page.files.find(({ dog }) => dog.id === dogId && !dog.draft);
    if (!file || copy.dogs.get(dogId)?.draft === false) return [];
    const { values, lostFields } = overruledAnswers(file, answers, today());
    if (lostFields.length === 0) return [];
    const command = { type: 'finishIntake', dogId, body: { ...values, updatedAt } } as const;
    return [
      { id: dogId, at: page.now, subjectName: file.dog.name, kind: 'lost', command, lostFields },
    ];
  });
}
