import type { NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useStack } from '@/hooks/use-go';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { t } from '@/lib/i18n';
import { ActionButton } from './ActionButton';
import { DiscardDialog } from './DiscardDialog';
import { Page, type PageProps } from './Page';

interface FormPageProps extends Omit<PageProps, 'footer'> {
  /** From `useTypedForm`, whose `onSave` leaves the page. */
  form: {
    save: () => void;
    saving: boolean;
    /** Whether it is the form's own work, such as saving, that is leaving the page just now. */
    mayLeave: () => boolean;
    formState: { isDirty: boolean };
  };
  saveLabel?: string;
  danger?: boolean;
}

/** A form with its button at the foot. It asks before dropping what was typed. */
export function FormPage({
  form,
  saveLabel = t('common.save'),
  danger,
  children,
  ...page
}: FormPageProps) {
  const stack = useStack();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  useLeaveGuard(form.formState.isDirty, () => !form.mayLeave(), setLeaving);

  return (
    <Page
      {...page}
      footer={
        <ActionButton
          look="filled"
          danger={danger}
          label={saveLabel}
          busy={form.saving}
          onPress={form.save}
        />
      }
    >
      {children}
      {leaving && (
        <DiscardDialog onDiscard={() => stack.dispatch(leaving)} onClose={() => setLeaving(null)} />
      )}
    </Page>
  );
}
