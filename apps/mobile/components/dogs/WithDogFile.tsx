import type { DogFile } from '@dogear/domain';
import type { ReactNode } from 'react';
import { GonePage } from '@/components/ui/GonePage';
import { Page } from '@/components/ui/Page';
import { Signpost, Spinner } from '@/components/ui/Signpost';
import { useDogFile } from '@/hooks/use-dog-file';
import { t } from '@/lib/i18n';

interface WithDogFileProps {
  dogId: string;
  children: (file: DogFile) => ReactNode;
}

/** A page about one dog, or why there is none: still loading, deleted, or not on this device. */
export function WithDogFile({ dogId, children }: WithDogFileProps) {
  const { file, missing, retry } = useDogFile(dogId);
  if (file) return children(file);
  if (missing === 'gone') {
    return (
      <GonePage
        tab="Dogs"
        icon="dog"
        title={t('dogs.detail.gone')}
        body={t('dogs.detail.goneBody')}
      />
    );
  }
  return (
    <Page title={t('common.tabs.Dogs')}>
      {missing === 'loading' && <Spinner />}
      {missing === 'offline' && (
        <Signpost
          icon="cloud-off-outline"
          title={t('dogs.detail.notOnPhone')}
          body={t('dogs.detail.notOnPhoneBody')}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      )}
    </Page>
  );
}
