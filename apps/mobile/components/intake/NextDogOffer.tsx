import { filledRows, litterDraftId, type Dog } from '@dogear/domain';
import { StyleSheet, View } from 'react-native';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useAction } from '@/hooks/use-action';
import { useGo, useStack } from '@/hooks/use-go';
import { useLocalRescue, useRescue } from '@/hooks/use-rescue';
import { t } from '@/lib/i18n';
import { space } from '@/theme/tokens';

/** Stays on a new dog's page until it is dismissed, through a restart too. */
export function NextDogOffer({ dog: { id: dogId, draft } }: { dog: Dog }) {
  const rescue = useLocalRescue();
  const stack = useStack();
  const go = useGo();
  const draftId = litterDraftId(dogId);
  const litter = useRescue(({ drafts }) => drafts.find(({ id }) => id === draftId));
  const dismiss = useAction(() => rescue.forgetDraft(draftId));
  // A finish that the server refused makes the dog a draft again.
  if (!litter || draft) return null;

  const rows = filledRows(litter.answers).length;
  const close = (
    <GlyphButton
      look="plain"
      icon="close"
      label={t('intake.offer.dismiss')}
      onPress={dismiss.run}
    />
  );
  return (
    <View role="region" aria-label={t('intake.offer.title')}>
      <RowGroup>
        {rows === 0 && (
          <ListRow
            icon="check-circle"
            tone="good"
            title={t('intake.offer.title')}
            trailing={close}
            style={styles.head}
          />
        )}
        <ListRow
          icon="paw-outline"
          title={t('dogs.detail.addLittermates')}
          detail={rows > 0 ? t('intake.drafts.litterRows', { rows }) : null}
          onPress={() => stack.navigate('Littermates', { dogId })}
        />
        <ListRow
          icon="content-copy"
          title={t('dogs.detail.sameSource')}
          onPress={() => go.toNewIntake(dogId)}
        />
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({ head: { paddingVertical: 2, paddingRight: space.xs } });
