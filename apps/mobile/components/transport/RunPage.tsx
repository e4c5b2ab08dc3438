import { isRunOver, partOnRun, rescuesOnRun } from '@dogear/domain';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Callout } from '@/components/ui/Callout';
import { FactRow } from '@/components/ui/FactRow';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { ListRow } from '@/components/ui/ListRow';
import { Page } from '@/components/ui/Page';
import { RowGroup } from '@/components/ui/RowGroup';
import { useStack } from '@/hooks/use-go';
import { useRun } from '@/hooks/use-run';
import { useOwnRescueId, useRescueNamer } from '@/hooks/use-team';
import { t } from '@/lib/i18n';
import { spellDay } from '@/lib/wording/dates';
import { spellRoute } from '@/lib/wording/runs';
import { space } from '@/theme/tokens';
import { MissingRun } from './MissingRun';
import { JoinRunButton, RunStatusButtons } from './RunButtons';
import { RunPassengers } from './RunPassengers';
import { RunStatusPill } from './RunStatusPill';

export function RunPage({ runId }: { runId: string }) {
  const stack = useStack();
  const run = useRun(runId);
  const ownId = useOwnRescueId();
  const nameOf = useRescueNamer();
  if (!run) return <MissingRun />;

  const part = isRunOver(run) ? null : partOnRun(run, ownId);
  const footers = {
    owner: <RunStatusButtons run={run} />,
    invited: <JoinRunButton run={run} />,
    joined: null,
  };
  return (
    <Page
      mostlyText
      title={t('transport.run')}
      hideSyncLine={false}
      footer={part && footers[part]}
      actions={
        part === 'owner' && (
          <GlyphButton
            icon="pencil-outline"
            label={t('transport.form.edit')}
            onPress={() => stack.navigate('RunForm', { runId })}
          />
        )
      }
    >
      <View style={styles.head}>
        <AppText kind="title" heading={2}>
          {spellRoute(run)}
        </AppText>
        <RunStatusPill status={run.status} />
      </View>
      {part === 'invited' && (
        <Callout
          icon="email-outline"
          text={t('transport.invitation', { name: nameOf(run.ownerRescueId) })}
        />
      )}
      <RowGroup>
        <FactRow label={t('changes.field.date')} value={spellDay(run.date)} />
        {(['pickup', 'destination', 'partnerName'] as const).map((field) => (
          <FactRow
            key={field}
            label={t(`changes.field.${field}`)}
            value={run[field] || t('common.notRecorded')}
          />
        ))}
      </RowGroup>
      <RunPassengers run={run} />
      {run.invitedRescueIds.length > 0 && (
        <RowGroup label={t('transport.rescues')}>
          {rescuesOnRun(run).map((id) => (
            <ListRow
              key={id}
              title={nameOf(id)}
              detail={t(`transport.part.${partOnRun(run, id)}`)}
            />
          ))}
        </RowGroup>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  head: { alignItems: 'flex-start', gap: space.sm, paddingHorizontal: space.xs },
});
