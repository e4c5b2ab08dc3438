import { listedDraftIds } from '@dogear/client';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/shallow';
import { FewRows } from '@/components/ui/FewRows';
import { ListRow } from '@/components/ui/ListRow';
import { useStack } from '@/hooks/use-go';
import { useLocalRescue, useRescue } from '@/hooks/use-rescue';
import { useToday } from '@/hooks/use-today';
import { t } from '@/lib/i18n';
import { describeDraft } from '@/lib/wording/drafts';
import { discardIntake } from '@/stores/open-intake';
import { space } from '@/theme/tokens';
import { DiscardDraftButton } from './DiscardDraftButton';

const SHOWN_AT_FIRST = 3;

function DraftRow({ draftId }: { draftId: string }) {
  const rescue = useLocalRescue();
  const stack = useStack();
  const today = useToday();
  const { title, detail, litterOf } = useRescue(
    useShallow((state) => describeDraft(state, draftId, today)),
  );
  const open = () =>
    litterOf
      ? stack.navigate('Littermates', { dogId: litterOf })
      : stack.navigate('Intake', { draftId });
  const discard = () => (litterOf ? rescue.forgetDraft(draftId) : discardIntake(rescue, draftId));
  return (
    <View style={styles.row}>
      <ListRow
        icon={litterOf ? 'paw-outline' : 'file-edit-outline'}
        title={title}
        detail={detail}
        trailing={null}
        onPress={open}
        style={styles.opener}
      />
      <DiscardDraftButton draftId={draftId} name={title} onDiscard={discard} />
    </View>
  );
}

export function DraftList() {
  const ids = useRescue(useShallow(listedDraftIds));
  return (
    <FewRows label={t('intake.drafts.title')} items={ids} few={SHOWN_AT_FIRST}>
      {(id) => <DraftRow key={id} draftId={id} />}
    </FewRows>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
  opener: { flex: 1, paddingRight: 0 },
});
