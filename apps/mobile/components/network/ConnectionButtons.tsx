import { relationOf, type Connection, type ListedRescue } from '@dogear/domain';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { useAction } from '@/hooks/use-action';
import { toastDone } from '@/lib/feedback/toast';
import { t } from '@/lib/i18n';
import { changeTeam } from '@/stores/change-team';

interface StepButtonProps {
  step: 'connect' | 'withdraw' | 'accept' | 'decline';
  name: string;
  call: () => Promise<Connection | undefined>;
}

function StepButton({ step, name, call }: StepButtonProps) {
  const { run, busy } = useAction(async () => {
    // Asking a rescue that has just asked us connects the two.
    const outcome = relationOf(await call()) === 'partner' ? 'accept' : step;
    toastDone(t(`network.done.${outcome}`, { name }));
  });
  return (
    <ActionButton
      compact
      label={t(`network.action.${step}`)}
      spokenLabel={t(`network.spoken.${step}`, { name })}
      busy={busy}
      onPress={run}
    />
  );
}

interface ConnectionButtonsProps {
  rescue: ListedRescue;
  connection: Connection | undefined;
}

export function ConnectionButtons({ rescue: { id, name }, connection }: ConnectionButtonsProps) {
  if (connection?.status !== 'pending') {
    const ask = () => changeTeam('requestConnection', { body: { toRescueId: id } });
    return <StepButton step="connect" name={name} call={ask} />;
  }
  const connectionId = connection.id;
  if (relationOf(connection) === 'weAsked') {
    const withdraw = () => changeTeam('endConnection', { connectionId });
    return <StepButton step="withdraw" name={name} call={withdraw} />;
  }
  const answer = (status: 'accepted' | 'declined') => () =>
    changeTeam('answerConnection', { connectionId, body: { status } });
  return (
    <View style={styles.ownLine}>
      <ButtonRow>
        <StepButton step="decline" name={name} call={answer('declined')} />
        <StepButton step="accept" name={name} call={answer('accepted')} />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({ ownLine: { width: '100%' } });
