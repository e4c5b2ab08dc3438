import type { PartnerDog } from '@dogear/domain';
import { StyleSheet, View } from 'react-native';
import { PictureLayer } from '@/components/pictures/PictureLayer';
import { AppText } from '@/components/ui/AppText';
import { Glyph } from '@/components/ui/Glyph';
import { useCardStyle } from '@/components/ui/Panel';
import { usePalette } from '@/hooks/use-palette';
import { useToday } from '@/hooks/use-today';
import { t } from '@/lib/i18n';
import { dotted, spellAge, spellSex, spellWeight } from '@/lib/wording/dogs';
import { corner, space } from '@/theme/tokens';

const PHOTO_SIDE = 112;

export function PartnerDogCard({ dog }: { dog: PartnerDog }) {
  const backgroundColor = usePalette().fill;
  const facts = [
    dog.breed,
    dotted(spellSex(dog.sex), spellAge(dog, useToday())),
    dotted(spellWeight(dog.weightLb), dog.color),
  ];
  return (
    <View accessible style={[useCardStyle(), styles.card]}>
      <View style={[styles.photo, { backgroundColor }]}>
        <Glyph name="dog" size={40} />
        {dog.photoUrl && (
          <View
            role="img"
            aria-label={t('network.partner.photo', { name: dog.name })}
            style={StyleSheet.absoluteFill}
          >
            {/* Not kept on the device, since it may stop being shared. */}
            <PictureLayer place={{ path: dog.photoUrl, cached: false }} />
          </View>
        )}
      </View>
      <View style={styles.text}>
        <AppText kind="strong" heading={3}>
          {dog.name}
        </AppText>
        <AppText kind="detail" tone="muted">
          {facts.filter(Boolean).join('\n')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  photo: {
    width: PHOTO_SIDE,
    height: PHOTO_SIDE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: corner.field,
  },
  text: { flex: 1, gap: space.xs },
});
