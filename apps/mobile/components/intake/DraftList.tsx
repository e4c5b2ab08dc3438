import { listedDraftIds } from '@dogear/client';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/shallow';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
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
  const [all, setAll] = useState(false);
  const shown = all || ids.length <= SHOWN_AT_FIRST + 1 ? ids : ids.slice(0, SHOWN_AT_FIRST);
  return (
    <RowGroup label={t('intake.drafts.title')}>
      {shown.map((id) => (
        <DraftRow key={id} draftId={id} />
      ))}
      {shown.length < ids.length && (
        <ListRow
          tone="action"
          title={t('intake.drafts.showAll', { drafts: ids.length })}
          trailing={null}
          onPress={() => setAll(true)}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
  opener: { flex: 1, paddingRight: 0 },
});
