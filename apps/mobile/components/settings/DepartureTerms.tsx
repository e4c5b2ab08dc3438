import type { Control, FieldValues, Path } from 'react-hook-form';
import { Downloading } from '@/components/ui/Absent';
import { Callout } from '@/components/ui/Callout';
import { FormText } from '@/components/ui/FormFields';
import { Panel } from '@/components/ui/Panel';
import { useDeparture } from '@/hooks/use-departure';
import { useUnsentWork } from '@/hooks/use-unsent-work';
import { t } from '@/lib/i18n';
import { UnsentWarning } from './UnsentWarning';

/** The form's field for the rescue's name, which only the last member is asked for. */
interface DepartureTermsProps<Typed extends FieldValues, Read> {
  control: Control<Typed, unknown, Read>;
  name: Path<Typed>;
}

/** What going means for this member: the rescue carries on, or ends. */
export function DepartureTerms<Typed extends FieldValues, Read>(
  field: DepartureTermsProps<Typed, Read>,
) {
  const departure = useDeparture();
  const work = useUnsentWork();
  if (!departure) return <Downloading />;

  const { rescueName: name, endsRescue } = departure;
  return endsRescue ? (
    <>
      <Callout tone="danger" icon="alert" text={t('settings.leave.lastMember', { name })} />
      <Panel>
        <FormText {...field} keyboard="name" label={t('settings.leave.typeName')} />
      </Panel>
    </>
  ) : (
    <>
      <Callout text={t('settings.leave.body', { name })} />
      <UnsentWarning work={work} />
    </>
  );
}
