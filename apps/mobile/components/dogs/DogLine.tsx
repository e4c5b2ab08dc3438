import type { Dog } from '@dogear/domain';
import { StyleSheet, View } from 'react-native';
import { DogAvatar } from '@/components/pictures/DogAvatar';
import { AppText } from '@/components/ui/AppText';
import { useRescue } from '@/hooks/use-rescue';
import { size, space } from '@/theme/tokens';

/** Says which dog a form is about. It scrolls with the form, since a name can fill a small screen. */
export function DogLine({ dog, detail }: { dog: Dog; detail: string }) {
  const summary = useRescue(({ dogsById }) => dogsById.get(dog.id));
  return (
    <View style={styles.line}>
      {summary && <DogAvatar dog={summary} diameter={size.target} />}
      <View style={styles.text}>
        <AppText kind="strong">{dog.name}</AppText>
        {detail ? (
          <AppText kind="detail" tone="muted">
            {detail}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingHorizontal: space.xs },
  text: { flex: 1 },
});
