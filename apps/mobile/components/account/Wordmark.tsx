import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { t } from '@/lib/i18n';
import { space } from '@/theme/tokens';

export function Wordmark() {
  return (
    <View style={styles.wordmark}>
      <View aria-hidden>
        <Image source={require('@/assets/mark.svg')} style={styles.mark} />
      </View>
      <AppText kind="largeTitle" heading={1} maxFontSizeMultiplier={1.3}>
        {t('common.appName')}
      </AppText>
      <AppText kind="detail" tone="muted" centered>
        {t('account.tagline')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: {
    alignItems: 'center',
    gap: space.sm,
    paddingTop: space.xxl,
    paddingHorizontal: space.xl,
  },
  mark: { width: 88, height: 88, borderRadius: 20 },
});
