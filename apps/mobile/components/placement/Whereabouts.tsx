import type { DogFile } from '@dogear/domain';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Glyph } from '@/components/ui/Glyph';
import { Touchable } from '@/components/ui/Touchable';
import { useFoster } from '@/hooks/use-fosters';
import { spellWhereabouts } from '@/lib/wording/placement';
import { size, space } from '@/theme/tokens';

/** Who has the dog and who wants it, as a shortcut down to Placement. */
export function Whereabouts({ file, onPress }: { file: DogFile; onPress: () => void }) {
  const whereabouts = spellWhereabouts(file, useFoster(file.dog.fosterId)?.name);
  if (!whereabouts) return null;
  return (
    <Touchable onPress={onPress} style={styles.line}>
      <AppText kind="detail" tone="action">
        {whereabouts}
      </AppText>
      <Glyph name="arrow-down" tone="action" size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: size.target,
    marginVertical: -space.sm,
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
  },
});
