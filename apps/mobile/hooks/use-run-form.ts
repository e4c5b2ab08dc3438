import { givenFields, type Run } from '@dogear/domain';
import { useState } from 'react';
import { newId } from '@/lib/device/device';
import { toastDone } from '@/lib/feedback/toast';
import { t } from '@/lib/i18n';
import type { Routes } from '@/lib/routes/routes';
import { blankRun, runEdits, runFormSchema, valuesOfRun } from '@/lib/transport/run-form';
import { spellDay } from '@/lib/wording/dates';
import { useGo, useStack } from './use-go';
import { useIsWide } from './use-is-wide';
import { useLocalRescue, useRefusedCommand } from './use-rescue';
import { useToday } from './use-today';
import { useTypedForm } from './use-typed-form';

export function useRunForm(run: Run | undefined, params: Routes['RunForm'] = {}) {
  const rescue = useLocalRescue();
  const stack = useStack();
  const go = useGo();
  const wide = useIsWide();
  const today = useToday();
  const refused = useRefusedCommand(params.entryId);
  const [runId] = useState(() => params.runId ?? newId());
  const [before] = useState(() => (run ? valuesOfRun(run) : blankRun(today, params.dogId)));
  const isRefusedForm = refused?.type === 'createRun' || refused?.type === 'updateRun';
  const shown = { ...before, ...(isRefusedForm && givenFields(refused.body, before)) };

  return useTypedForm({
    schema: runFormSchema(today),
    initial: { ...shown, date: spellDay(shown.date) },
    async onSave(body) {
      await rescue.submit(
        run ? runEdits(runId, before, body) : { type: 'createRun', runId, body },
        params.entryId,
      );
      toastDone(t('common.saved'));
      if (run || params.dogId) stack.goBack();
      else if (wide) go.toRun(runId);
      else stack.replace('Run', { runId });
    },
  });
}
