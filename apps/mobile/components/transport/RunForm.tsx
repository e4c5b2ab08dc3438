import type { Run } from '@dogear/domain';
import { useRef } from 'react';
import type { ScrollView } from 'react-native';
import { FormDate, FormText } from '@/components/ui/FormFields';
import { FormPage } from '@/components/ui/FormPage';
import { Panel } from '@/components/ui/Panel';
import { useRunForm } from '@/hooks/use-run-form';
import { t } from '@/lib/i18n';
import type { Routes } from '@/lib/routes/routes';
import { InvitedRescuesField } from './InvitedRescuesField';
import { RunDogsField } from './RunDogsField';

export function RunForm({ run, params }: { run: Run | undefined; params: Routes['RunForm'] }) {
  const form = useRunForm(run, params);
  const { control, setFocus } = form;
  const scrollRef = useRef<ScrollView>(null);
  return (
    <FormPage
      form={form}
      scrollRef={scrollRef}
      title={t(run ? 'transport.form.edit' : 'transport.plan')}
    >
      <RunDogsField control={control} onRefused={() => scrollRef.current?.scrollTo({ y: 0 })} />
      <Panel>
        <FormText
          control={control}
          name="pickup"
          keyboard="name"
          returnKeyType="next"
          label={t('changes.field.pickup')}
          onSubmit={() => setFocus('destination')}
        />
        <FormText
          control={control}
          name="destination"
          keyboard="name"
          returnKeyType="next"
          label={t('changes.field.destination')}
          onSubmit={() => setFocus('date')}
        />
        <FormDate control={control} name="date" allowFuture label={t('changes.field.date')} />
        <FormText
          control={control}
          name="partnerName"
          keyboard="name"
          label={t('changes.field.partnerName')}
          hint={t('transport.form.partnerHint')}
        />
      </Panel>
      <InvitedRescuesField control={control} run={run} />
    </FormPage>
  );
}
