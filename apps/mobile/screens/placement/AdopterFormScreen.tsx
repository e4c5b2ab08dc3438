import { WithDogFile } from '@/components/dogs/WithDogFile';
import { AdopterForm } from '@/components/placement/AdopterForm';
import { Page } from '@/components/ui/Page';
import { Signpost } from '@/components/ui/Signpost';
import { t } from '@/lib/i18n';
import type { ScreenProps } from '@/lib/routes/routes';

export function AdopterFormScreen({ route }: ScreenProps<'AdopterForm'>) {
  const { dogId, adopterId, entryId } = route.params;
  return (
    <WithDogFile dogId={dogId}>
      {(file) => {
        const adopter = file.adopters.find(({ id }) => id === adopterId);
        return adopter || !adopterId ? (
          <AdopterForm file={file} adopter={adopter} entryId={entryId} />
        ) : (
          <Page title={t('placement.form.edit')}>
            <Signpost
              icon="account-question-outline"
              title={t('placement.form.gone')}
              body={t('placement.form.goneBody')}
            />
          </Page>
        );
      }}
    </WithDogFile>
  );
}
