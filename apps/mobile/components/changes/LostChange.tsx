import type { Notice } from '@dogear/client';
import { PLACEMENT, subjectOf, type DogFile, type HistoryEntry } from '@dogear/domain';
import { ActionButton } from '@/components/ui/ActionButton';
import { useAction } from '@/hooks/use-action';
import { useDogFile } from '@/hooks/use-dog-file';
import { useGo } from '@/hooks/use-go';
import { useLocalRescue } from '@/hooks/use-rescue';
import { titleOf, typedValuesOf } from '@/lib/changes/describe';
import { t } from '@/lib/i18n';
import { spellDay } from '@/lib/wording/dates';
import { spellMove } from '@/lib/wording/placement';
import { ChangeCard } from './ChangeCard';

function spellTeammatesMove(file: DogFile, move: HistoryEntry): string {
  const { by, to, date, reason } = move;
  return t(reason === 'picked' ? 'changes.standsAt' : 'changes.recorded', {
    who: by.displayName,
    name: file.dog.name,
    status: t(`dogs.status.${to}`),
    move: spellMove(file, move),
    day: spellDay(date),
  });
}

function accountOf(notice: Notice, file: DogFile | undefined, uid: string) {
  const storyOf = (move: HistoryEntry | undefined, ...rest: (string | false)[]) =>
    [file && move && spellTeammatesMove(file, move), ...rest].filter(Boolean).join(' ');
  if (notice.kind === 'overridden') {
    return { title: notice.subjectName, story: storyOf(notice.move, t('changes.overridden')) };
  }
  const { command, lostFields } = notice;
  const title = titleOf(notice);
  if (!lostFields.includes(PLACEMENT)) {
    return { title, story: t('changes.lostFields'), values: typedValuesOf(command, lostFields) };
  }
  const story = storyOf(
    file?.history.findLast(({ by }) => by.uid !== uid),
    t('changes.lostPlacement'),
    command.type === 'addAdopter' && t('changes.applicantKept'),
  );
  return { title, story, values: typedValuesOf(command) };
}

/** A change of this user's that gave way to a teammate's, and what happened. */
export function LostChange({ notice }: { notice: Notice }) {
  const rescue = useLocalRescue();
  const go = useGo();
  const dismiss = useAction(() => rescue.dismissNotice(notice.id));
  const { kind, id } =
    notice.kind === 'lost'
      ? subjectOf(notice.command)
      : ({ kind: 'dog', id: notice.dogId } as const);
  const { uid } = rescue.store.getState().member;
  const { file } = useDogFile(id);
  const open = { dog: go.toDog, foster: go.toFoster, run: go.toRun }[kind];
  return (
    <ChangeCard {...accountOf(notice, file, uid)}>
      <ActionButton compact label={t('changes.open')} onPress={() => open(id)} />
      <ActionButton compact label={t('changes.gotIt')} onPress={dismiss.run} />
    </ChangeCard>
  );
}
