import type { DogFile } from '@dogear/domain';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { NextDogOffer } from '@/components/intake/NextDogOffer';
import { MedicalSection } from '@/components/medical/MedicalSection';
import { SharingSwitch } from '@/components/network/SharingSwitch';
import { DocumentsSection } from '@/components/pictures/DocumentsSection';
import { PhotoCarousel } from '@/components/pictures/PhotoCarousel';
import { PlacementSection } from '@/components/placement/PlacementSection';
import { StatusPicker } from '@/components/placement/StatusPicker';
import { TransportSection } from '@/components/transport/TransportSection';
import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Column';
import { PageBar } from '@/components/ui/PageBar';
import { PageFrame } from '@/components/ui/PageFrame';
import { useScrollTarget } from '@/hooks/use-scroll-target';
import { useToday } from '@/hooks/use-today';
import { dogFacts } from '@/lib/wording/dogs';
import { size, space } from '@/theme/tokens';
import { DogFigures } from './DogFigures';
import { DogMenu } from './DogMenu';
import { ProfileSection } from './ProfileSection';
import { WithDogFile } from './WithDogFile';

const BAR_HEIGHT = size.target + space.lg;

function FilePage({ file }: { file: DogFile }) {
  const { top } = useSafeAreaInsets();
  const facts = dogFacts(file.dog, useToday());
  const { scrollRef, contentRef, targetRef, scrollToTarget } = useScrollTarget(top + BAR_HEIGHT);
  return (
    <PageFrame underStatusBar>
      <View style={[styles.overPhoto, { top }]}>
        <PageBar actions={<DogMenu file={file} />} />
      </View>
      <ScrollView ref={scrollRef} innerViewRef={contentRef} keyboardShouldPersistTaps="handled">
        <PhotoCarousel file={file} />
        <Column style={styles.sections}>
          <View style={styles.head}>
            <View style={styles.naming}>
              <AppText kind="dogName" heading={1}>
                {file.dog.name}
              </AppText>
              {facts ? <AppText tone="muted">{facts}</AppText> : null}
            </View>
            <NextDogOffer dog={file.dog} />
            <StatusPicker file={file} onShowPlacement={scrollToTarget} />
            <DogFigures file={file} />
          </View>
          <ProfileSection dog={file.dog} />
          <MedicalSection file={file} />
          <DocumentsSection file={file} />
          <View ref={targetRef}>
            <PlacementSection file={file} />
          </View>
          <TransportSection file={file} />
          <SharingSwitch file={file} />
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
  overPhoto: { position: 'absolute', left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  sections: { paddingBottom: space.xxl },
  head: { gap: space.md },
  naming: { gap: 2, paddingHorizontal: space.xs },
});
