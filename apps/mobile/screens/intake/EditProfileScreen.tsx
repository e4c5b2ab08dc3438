import type { Dog } from '@dogear/domain';
import { useRef } from 'react';
import type { ScrollView } from 'react-native';
import { WithDogFile } from '@/components/dogs/WithDogFile';
import { BehaviorFields } from '@/components/intake/BehaviorFields';
import { IdentityFields } from '@/components/intake/IdentityFields';
import { SheetBody } from '@/components/intake/SheetBody';
import { SourceFields } from '@/components/intake/SourceFields';
import { BelowTheFold } from '@/components/ui/BelowTheFold';
import { FormPage } from '@/components/ui/FormPage';
import { Group } from '@/components/ui/Group';
import { useStack } from '@/hooks/use-go';
import { useProfileEdit } from '@/hooks/use-profile-edit';
import { toastDone } from '@/lib/feedback/toast';
import { t } from '@/lib/i18n';
import type { ScreenProps } from '@/lib/routes/routes';

function ProfileForm({ dog, entryId }: { dog: Dog; entryId?: string }) {
  const stack = useStack();
  const scroll = useRef<ScrollView>(null);
  const form = useProfileEdit(dog, entryId, () => {
    toastDone(t('common.saved'));
    stack.goBack();
  });
  return (
    <FormPage scrollRef={scroll} form={form} title={t('dogs.detail.editProfile')}>
      <SheetBody sheet={form.sheet} scrollRef={scroll}>
        <Group label={t('intake.step.identity.title')}>
          <IdentityFields dogId={dog.id} />
        </Group>
        <BelowTheFold>
          <Group label={t('intake.step.source.title')}>
            <SourceFields />
          </Group>
          <Group label={t('intake.step.behavior.title')}>
            <BehaviorFields />
          </Group>
        </BelowTheFold>
      </SheetBody>
    </FormPage>
  );
}

export const EditProfileScreen = ({ route: { params } }: ScreenProps<'EditProfile'>) => (
  <WithDogFile key={params.dogId} dogId={params.dogId}>
    {({ dog }) => <ProfileForm dog={dog} entryId={params.entryId} />}
  </WithDogFile>
);
