import type { DogFile } from '@dogear/domain';
import { memo, useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { FormPage } from '@/components/ui/FormPage';
import { Panel } from '@/components/ui/Panel';
import { useDeleteRecord } from '@/hooks/use-delete-record';
import { useRecordEditor, type EditorProps } from '@/hooks/use-record-editor';
import { t } from '@/lib/i18n';
import type { EditorJob } from '@/lib/medical/editor-job';
import { AlsoGiveTo } from './AlsoGiveTo';
import { DateGiven } from './DateGiven';
import { DeleteRecord } from './DeleteRecord';
import { EditorSubject } from './EditorSubject';
import { NextDue } from './NextDue';
import { PaperworkFields } from './PaperworkFields';
import { PlanFields } from './PlanFields';
import { StepQuestion } from './StepQuestion';
import { TypeFields } from './TypeFields';
import { TypePicker } from './TypePicker';

const RecordFields = memo(function RecordFields({ editor }: EditorProps) {
  const { purpose, saved } = editor.job;
  return (
    <>
      <EditorSubject editor={editor} />
      <Panel>
        {purpose === 'startPlan' && <PlanFields editor={editor} />}
        <TypePicker editor={editor} />
        <StepQuestion editor={editor} />
        {purpose !== 'startPlan' && <PlanFields editor={editor} />}
        <TypeFields editor={editor} />
        <DateGiven editor={editor} />
        <NextDue editor={editor} />
      </Panel>
      {!saved && <AlsoGiveTo editor={editor} />}
      <PaperworkFields editor={editor} />
    </>
  );
});

export function RecordEditor({ file, job }: { file: DogFile; job: EditorJob }) {
  const { form, editor } = useRecordEditor(file, job);
  const deletion = useDeleteRecord();
  const { purpose, saved } = job;

  // A refused text field takes the focus, and so comes into view. These choices, at the top, cannot.
  const scrollRef = useRef<ScrollView>(null);
  const { errors, submitCount } = form.formState;
  const unanswered = Boolean(errors.result ?? errors.followsRecordId);
  useEffect(() => {
    if (unanswered) scrollRef.current?.scrollTo({ y: 0 });
  }, [unanswered, submitCount]);

  return (
    <FormPage
      scrollRef={scrollRef}
      title={t(`medical.editor.title.${purpose}`)}
      form={{ ...form, mayLeave: () => form.mayLeave() || deletion.isRunning() }}
    >
      <RecordFields editor={editor} />
      {saved && <DeleteRecord record={saved} onDelete={deletion.run} />}
    </FormPage>
  );
}
