import type { DogFile } from '@dogear/domain';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { useAction } from '@/hooks/use-action';
import { useSummaryPage } from '@/hooks/use-summary-page';
import { t } from '@/lib/i18n';
import { printPage, sharePage } from '@/lib/summary/paper';
import { space } from '@/theme/tokens';

export function SummaryButton({ file }: { file: DogFile }) {
  const makePage = useSummaryPage(file);
  const { run, busy } = useAction(async (send: typeof printPage) => send(await makePage()));
  return (
    <View style={styles.row}>
      <ActionButton
        icon={sharePage ? 'export-variant' : 'printer-outline'}
        label={t('summary.title')}
        busy={busy}
        onPress={() => void run(sharePage ?? printPage)}
        style={styles.main}
      />
      {sharePage && (
        <GlyphButton
          icon="printer-outline"
          label={t('summary.print')}
          onPress={() => void run(printPage)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  main: { flexGrow: 1, flexShrink: 1 },
});
