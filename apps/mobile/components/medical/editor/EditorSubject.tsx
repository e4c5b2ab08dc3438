import { StyleSheet, View } from 'react-native';
import { DogAvatar } from '@/components/pictures/DogAvatar';
import { AppText } from '@/components/ui/AppText';
import { useStack } from '@/hooks/use-go';
import type { EditorProps } from '@/hooks/use-record-editor';
import { useRescue } from '@/hooks/use-rescue';
import { t } from '@/lib/i18n';
import { dogFacts, dotted, spellWeight } from '@/lib/wording/dogs';
import { careName, recordDay, recordTitle, spellDue } from '@/lib/wording/medical';
import { size, space } from '@/theme/tokens';
import { DueActions } from '../due/DueActions';

function subjectLine({ dog, job, setting: { today } }: EditorProps['editor']) {
  const { purpose, start, earlier } = job;
  if (purpose === 'nextStep') {
    return dotted(
      start.step && t(`medical.step.${start.step}`),
      start.plan && t(`medical.plan.${start.plan}`),
      !start.step && earlier && t('medical.editor.after', { title: recordTitle(earlier) }),
    );
  }
  if (earlier?.nextDue) {
    return dotted(
      `${careName(earlier)} ${spellDue(earlier.nextDue, today)}`,
      !earlier.dateUnknown && t('medical.editor.last', { day: recordDay(earlier) }),
    );
  }
  return dotted(dogFacts(dog, today), spellWeight(dog.weightLb));
}

/** Whose record this is. A form opened from the Dashboard would not say otherwise. */
export function EditorSubject({ editor }: EditorProps) {
  const { dog, job } = editor;
  const stack = useStack();
  const summary = useRescue(({ dogsById }) => dogsById.get(dog.id));
  const line = subjectLine(editor);
  const reminder = job.purpose === 'nextDose' && job.earlier;
  return (
    <View style={styles.subject}>
      <View style={styles.dog}>
        {summary && <DogAvatar dog={summary} diameter={size.target} />}
        <View style={styles.text}>
          <AppText kind="strong">{dog.name}</AppText>
          {line ? (
            <AppText kind="detail" tone="muted">
              {line}
            </AppText>
          ) : null}
        </View>
      </View>
      {reminder && reminder.nextDue && (
        <DueActions
          look="quiet"
          due={{
            dogId: dog.id,
            dogName: dog.name,
            recordId: reminder.id,
            dueDate: reminder.nextDue,
            what: careName(reminder),
          }}
          onSettled={() => stack.goBack()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  subject: { gap: space.md, marginBottom: -space.sm },
  dog: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingHorizontal: space.xs },
  text: { flex: 1 },
});
