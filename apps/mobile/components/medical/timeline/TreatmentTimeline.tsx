import {
  exerciseRestriction,
  heartwormAlerts,
  isCounted,
  summarize,
  treatmentTimeline,
  type DogFile,
} from '@dogear/domain';
import { View } from 'react-native';
import { Callout } from '@/components/ui/Callout';
import { Group } from '@/components/ui/Group';
import { Panel } from '@/components/ui/Panel';
import { useToday } from '@/hooks/use-today';
import { t } from '@/lib/i18n';
import { dotted } from '@/lib/wording/dogs';
import { spellRestriction } from '@/lib/wording/medical';
import { Milestone, type MilestoneProps } from './Milestone';
import { comingMilestones, nextMilestone, pastMilestone } from './milestones';
import { TreatmentActions } from './TreatmentActions';

// Years of monthly doses are in the history below.
const PAST_SHOWN = 7;

export function TreatmentTimeline({ file }: { file: DogFile }) {
  const today = useToday();
  const timeline = isCounted(file.dog) && treatmentTimeline(file.records, today);
  if (!timeline) return null;

  const { plan, done, coming } = timeline;
  const rest = exerciseRestriction(file.records, today);
  const alerts = heartwormAlerts([summarize(file)], today);
  const untreated = alerts.find(({ task }) => task === 'positive');
  const milestones: MilestoneProps[] = done.slice(-PAST_SHOWN).map(pastMilestone);
  if (done.length > PAST_SHOWN) {
    const title = t('medical.timeline.earlier', { count: done.length - PAST_SHOWN });
    milestones.unshift({ when: 'later', icon: 'dots-vertical', tone: 'muted', title });
  }
  for (const step of coming) {
    const alert = alerts.find(({ recordId }) => recordId === step.recordId);
    milestones.push(...comingMilestones(step, alert));
  }
  const needsPlan = coming.length === 0 || untreated !== undefined;
  if (needsPlan) milestones.push(nextMilestone(t('medical.list.unscheduled'), '', untreated));

  const label = t('medical.timeline.title');
  return (
    <View role="group" aria-label={label}>
      <Group label={dotted(label, plan && t(`medical.plan.${plan}`))}>
        <Panel>
          {rest && <Callout tone="warning" icon="bed-outline" text={spellRestriction(rest)} />}
          <View role="list">
            {milestones.map((milestone, index) => (
              <Milestone key={index} {...milestone} last={index === milestones.length - 1} />
            ))}
          </View>
          <TreatmentActions dog={file.dog} {...timeline} needsPlan={needsPlan} />
        </Panel>
      </Group>
    </View>
  );
}
