import { INTAKE_STEPS, type Dog } from '@dogear/domain';
import { useLayoutEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { useStore } from 'zustand';
import { Callout } from '@/components/ui/Callout';
import { Page } from '@/components/ui/Page';
import { Signpost } from '@/components/ui/Signpost';
import { useAction } from '@/hooks/use-action';
import { useGo, useStack } from '@/hooks/use-go';
import { useIntake } from '@/hooks/use-intake';
import { feelOutcome } from '@/lib/feedback/haptics';
import { t } from '@/lib/i18n';
import { BehaviorFields } from './BehaviorFields';
import { DiscardDraftButton } from './DiscardDraftButton';
import { HistoryFields } from './HistoryFields';
import { IdentityFields } from './IdentityFields';
import { LastStep } from './LastStep';
import { SheetBody } from './SheetBody';
import { SourceFields } from './SourceFields';
import { StepBar } from './StepBar';
import { StepButtons } from './StepButtons';
import { StepHeading } from './StepHeading';

export function Wizard({ draftId, sameSourceAs }: { draftId: string; sameSourceAs?: Dog }) {
  const stack = useStack();
  const go = useGo();
  const intake = useIntake(draftId, sameSourceAs);
  const { step, standing } = useStore(intake.place);
  const scroll = useRef<ScrollView>(null);
  useLayoutEffect(() => void scroll.current?.scrollTo({ y: 0, animated: false }), [step]);

  // However many dogs are taken in one after another, Back from the last leads to the tabs.
  function openDog() {
    stack.popToTop();
    go.toDog(draftId);
  }
  const finish = useAction(async () => {
    const finished = await intake.finish();
    feelOutcome(finished);
    if (finished) openDog();
  });

  if (standing === 'finished') {
    const { name } = intake.sheet.answers();
    return (
      <Page title={t('intake.title')}>
        <Signpost
          icon="check"
          title={t('intake.elsewhere.finished')}
          body={t('intake.elsewhere.finishedBody', { name })}
          action={{ look: 'filled', label: t('intake.openDog', { name }), onPress: openDog }}
        />
      </Page>
    );
  }

  const discard = () => intake.discard().then(stack.goBack);
  const forward =
    step < INTAKE_STEPS
      ? { label: t('intake.next'), onPress: intake.next }
      : { label: t('intake.finish'), onPress: finish.run, busy: finish.busy };
  return (
    <Page
      title={t('intake.title')}
      closeLabel={t(standing === 'new' ? 'common.close' : 'intake.close')}
      scrollRef={scroll}
      actions={standing !== 'new' && <DiscardDraftButton draftId={draftId} onDiscard={discard} />}
      footer={
        <StepButtons
          forward={forward}
          beforeFinish={step === INTAKE_STEPS - 1}
          onBack={step > 1 && (() => intake.goTo(step - 1))}
        />
      }
    >
      <SheetBody sheet={intake.sheet} scrollRef={scroll}>
        <StepBar step={step} onJump={intake.goTo}>
          <StepHeading step={step} saved={standing !== 'new'} />
        </StepBar>
        {(standing === 'discarded' || standing === 'leftOver') && (
          <Callout text={t(`intake.elsewhere.${standing}`)} />
        )}
        {step === 1 && <IdentityFields dogId={draftId} />}
        {step === 2 && <SourceFields />}
        {step === 3 && <HistoryFields />}
        {step === 4 && <BehaviorFields />}
        {step === 5 && <LastStep draftId={draftId} onJump={intake.goTo} />}
      </SheetBody>
    </Page>
  );
}
