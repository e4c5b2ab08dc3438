import type { Notice } from '@dogear/client';
import { PLACEMENT, subjectOf, type HistoryEntry } from '@dogear/domain';
import { ActionButton } from '@/components/ui/ActionButton';
import { useAction } from '@/hooks/use-action';
import { useDogFile } from '@/hooks/use-dog-file';
import { useGo } from '@/hooks/use-go';
import { useLocalRescue } from '@/hooks/use-rescue';
import { titleOf, typedValuesOf } from '@/lib/changes/describe';
import { t } from '@/lib/i18n';
import { spellDay } from '@/lib/wording/dates';
import { ChangeCard } from './ChangeCard';

const spellMove = (name: string, { by, to, date }: HistoryEntry) =>
  t('changes.standsAt', {
    who: by.displayName,
    name,
    status: t(`dogs.status.${to}`),
    day: spellDay(date),
  });

function accountOf(notice: Notice, lastMove: HistoryEntry | undefined) {
  const { subjectName } = notice;
  if (notice.kind === 'overridden') {
    return {
      title: subjectName,
      story: `${spellMove(subjectName, notice.move)} ${t('changes.overridden')}`,
    };
  }
  const sentences = notice.lostFields.includes(PLACEMENT)
    ? [
        lastMove && spellMove(subjectName, lastMove),
        t('changes.lostPlacement'),
        notice.command.type === 'addAdopter' && t('changes.applicantKept'),
      ]
    : [t('changes.lostFields')];
  return {
    title: titleOf(notice),
    story: sentences.filter(Boolean).join(' '),
    values: typedValuesOf(notice.command, notice.lostFields),
  };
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
  const lastMove = useDogFile(id).file?.history.findLast(({ by }) => by.uid !== uid);
  const open = { dog: go.toDog, foster: go.toFoster, run: go.toRun }[kind];
  return (
    <ChangeCard {...accountOf(notice, lastMove)}>
      <ActionButton compact label={t('changes.open')} onPress={() => open(id)} />
      <ActionButton compact label={t('changes.gotIt')} onPress={dismiss.run} />
    </ChangeCard>
  );
}
