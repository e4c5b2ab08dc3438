import type { Dog, DogFile } from '@dogear/domain';
import { useRef, useState } from 'react';
import { Animated, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { NextDogOffer } from '@/components/intake/NextDogOffer';
import { AlertBanner } from '@/components/medical/due/AlertBanner';
import { MedicalSection } from '@/components/medical/MedicalSection';
import { SharingSwitch } from '@/components/network/SharingSwitch';
import { DocumentsSection } from '@/components/pictures/DocumentsSection';
import { PhotoCarousel } from '@/components/pictures/PhotoCarousel';
import { PlacementSection } from '@/components/placement/PlacementSection';
import { StatusPicker } from '@/components/placement/StatusPicker';
import { TransportSection } from '@/components/transport/TransportSection';
import { AppText } from '@/components/ui/AppText';
import { BelowTheFold } from '@/components/ui/BelowTheFold';
import { Column } from '@/components/ui/Column';
import { PageFrame } from '@/components/ui/PageFrame';
import { useScrollTarget } from '@/hooks/use-scroll-target';
import { useToday } from '@/hooks/use-today';
import { dogFacts } from '@/lib/wording/dogs';
import { size, space } from '@/theme/tokens';
import { DogBar } from './DogBar';
import { DogFigures } from './DogFigures';
import { ProfileSection } from './ProfileSection';
import { WithDogFile } from './WithDogFile';

const BAR_HEIGHT = size.target + space.lg;

/** So little is known, as after a quick intake, that Medical starts in the first screenful. */
const hasShortProfile = ({ breed, birthDate, color, microchip, sourceType }: Dog) =>
  [breed, birthDate, color, microchip, sourceType].filter(Boolean).length < 3;

function FilePage({ file }: { file: DogFile }) {
  const { dog } = file;
  const { top } = useSafeAreaInsets();
  const facts = dogFacts(dog, useToday());
  const { scrollRef, contentRef, scrollToTarget } = useScrollTarget(top + BAR_HEIGHT);
  const medical = useRef<View>(null);
  const placement = useRef<View>(null);
  const [scrolled] = useState(() => new Animated.Value(0));
  const [pastTop, setPastTop] = useState(false);
  return (
    <PageFrame underStatusBar>
      <DogBar dog={dog} scrolled={scrolled} />
      <ScrollView
        ref={scrollRef}
        innerViewRef={contentRef}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent: { contentOffset } }) => {
          scrolled.setValue(contentOffset.y);
          setPastTop(contentOffset.y > BAR_HEIGHT);
        }}
      >
        <PhotoCarousel id={dog.id} firstPhotoId={dog.firstPhotoId} />
        <Column style={styles.sections}>
          <View style={styles.head}>
            <View style={styles.naming}>
              <AppText kind="dogName" heading={1}>
                {dog.name}
              </AppText>
              {facts ? <AppText tone="muted">{facts}</AppText> : null}
            </View>
            <AlertBanner dogId={dog.id} onPress={() => scrollToTarget(medical.current)} />
            <NextDogOffer dog={dog} />
            <StatusPicker file={file} onShowPlacement={() => scrollToTarget(placement.current)} />
            <DogFigures file={file} />
          </View>
          <ProfileSection dog={dog} />
          <BelowTheFold inSight={pastTop || hasShortProfile(dog)}>
            <View ref={medical}>
              <MedicalSection file={file} />
            </View>
          </BelowTheFold>
          <BelowTheFold inSight={pastTop}>
            <DocumentsSection dogId={dog.id} />
            <View ref={placement}>
              <PlacementSection file={file} />
            </View>
            <TransportSection dog={dog} />
            <SharingSwitch dog={dog} />
          </BelowTheFold>
        </Column>
      </ScrollView>
    </PageFrame>
  );
}

export const DogPage = ({ dogId }: { dogId: string }) => (
  <WithDogFile key={dogId} dogId={dogId}>
    {(file) => <FilePage file={file} />}
  </WithDogFile>
);

const styles = StyleSheet.create({
  sections: { paddingBottom: space.xxl },
  head: { gap: space.md },
  naming: { gap: 2, paddingHorizontal: space.xs },
});
