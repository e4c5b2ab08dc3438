import { StyleSheet, View } from 'react-native';
import { DogLine } from '@/components/dogs/DogLine';
import { useStack } from '@/hooks/use-go';
import type { EditorProps } from '@/hooks/use-record-editor';
import { dogFacts, dotted, spellWeight } from '@/lib/wording/dogs';
import { careName, spellDue } from '@/lib/wording/medical';
import { space } from '@/theme/tokens';
import { DueActions } from '../due/DueActions';

/** Whose record this is. A form opened from the Dashboard would not say otherwise. */
export function EditorSubject({ editor: { dog, job, setting } }: EditorProps) {
  const stack = useStack();
  const { purpose, earlier } = job;
  const due =
    purpose === 'nextDose' && earlier?.nextDue
      ? {
          dogId: dog.id,
          dogName: dog.name,
          recordId: earlier.id,
          dueDate: earlier.nextDue,
          what: careName(earlier),
        }
      : null;
  const line = due
    ? dotted(due.what, spellDue(due.dueDate, setting.today))
    : dotted(dogFacts(dog, setting.today), spellWeight(dog.weightLb));
  return (
    <View style={styles.subject}>
      <DogLine dog={dog} detail={line} />
      {due && <DueActions look="quiet" due={due} onSettled={() => stack.goBack()} />}
    </View>
  );
}

const styles = StyleSheet.create({
  subject: { gap: space.md, marginBottom: -space.sm },
});
