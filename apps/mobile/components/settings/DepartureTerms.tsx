import { checkDeparture, type Refusal } from '@dogear/domain';
import { attempt } from 'es-toolkit/util';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { Downloading } from '@/components/ui/Absent';
import { ActionButton } from '@/components/ui/ActionButton';
import { Callout } from '@/components/ui/Callout';
import { FormText } from '@/components/ui/FormFields';
import { Panel } from '@/components/ui/Panel';
import { useStack } from '@/hooks/use-go';
import { useRescue } from '@/hooks/use-rescue';
import { useUnsentWork } from '@/hooks/use-unsent-work';
import { t } from '@/lib/i18n';
import { UnsentWarning } from './UnsentWarning';

/** The form's field for the rescue's name, which only the last member is asked for. */
interface DepartureTermsProps<Typed extends FieldValues, Read> {
  control: Control<Typed, unknown, Read>;
  name: Path<Typed>;
}

/** What going means for this member: the rescue carries on, ends, or first needs another admin. */
export function DepartureTerms<Typed extends FieldValues, Read>(
  field: DepartureTermsProps<Typed, Read>,
) {
  const stack = useStack();
  const team = useRescue((state) => state.team);
  const uid = useRescue(({ member }) => member.uid);
  const work = useUnsentWork();
  if (!team) return <Downloading />;

  const { name } = team.rescue;
  const [refusal, outcome] = attempt<{ endsRescue: boolean }, Refusal>(() =>
    checkDeparture({ rescueName: name, members: team.members }, uid, name),
  );
  if (refusal) {
    return (
      <Callout tone="warning" icon="alert" text={refusal.message}>
        <ActionButton
          look="plain"
          compact
          label={t('settings.members.title')}
          onPress={() => stack.navigate('Members')}
        />
      </Callout>
    );
  }
  return outcome.endsRescue ? (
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
