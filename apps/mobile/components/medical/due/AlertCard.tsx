import type { HeartwormAlert } from '@dogear/domain';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { DogAvatar } from '@/components/pictures/DogAvatar';
import { AppText } from '@/components/ui/AppText';
import { Glyph } from '@/components/ui/Glyph';
import { Initial } from '@/components/ui/Initial';
import { useCardStyle } from '@/components/ui/Panel';
import { Touchable } from '@/components/ui/Touchable';
import { useGo, useStack } from '@/hooks/use-go';
import { usePalette } from '@/hooks/use-palette';
import { useRescue } from '@/hooks/use-rescue';
import { t } from '@/lib/i18n';
import { taskName } from '@/lib/wording/medical';
import { corner, space } from '@/theme/tokens';
import { AlertLine } from './AlertLine';
import { DueActions } from './DueActions';
import { StartTreatmentButton } from './StartTreatmentButton';

export const AlertCard = memo(function AlertCard(alert: HeartwormAlert) {
  const { dogId, dogName, recordId, level, task } = alert;
  const go = useGo();
  const stack = useStack();
  // A new phone shows the server's alerts before it holds their dogs.
  const dog = useRescue(({ dogsById }) => dogsById.get(dogId));
  const backgroundColor = usePalette()[level];
  return (
    <View
      role="group"
      aria-label={`${t(`dogs.alert.${level}`)}: ${dogName}`}
      style={useCardStyle()}
    >
      <Touchable onPress={() => go.toDog(dogId)} style={[styles.head, { backgroundColor }]}>
        {dog ? <DogAvatar dog={dog} /> : <Initial name={dogName} />}
        <View style={styles.text}>
          <AppText kind="strong">{dogName}</AppText>
          <AppText kind="detail">{taskName(task)}</AppText>
          <AlertLine {...alert} />
        </View>
        <Glyph name="chevron-right" />
      </Touchable>
      <View style={styles.actions}>
        {task === 'positive' ? (
          <StartTreatmentButton look="plain" dogId={dogId} dogName={dogName} />
        ) : (
          <DueActions
            look="plain"
            due={{ ...alert, what: taskName(task) }}
            onDone={() => stack.navigate('RecordEditor', { dogId, follows: recordId })}
          />
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderTopLeftRadius: corner.card,
    borderTopRightRadius: corner.card,
  },
  text: { flex: 1, gap: 1 },
  actions: { paddingHorizontal: space.xs, paddingVertical: 2 },
});
