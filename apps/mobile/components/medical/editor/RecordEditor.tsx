import type { DogFile } from '@dogear/domain';
import { FormPage } from '@/components/ui/FormPage';
import { Panel } from '@/components/ui/Panel';
import { useRecordEditor } from '@/hooks/use-record-editor';
import { t } from '@/lib/i18n';
import { AlsoGiveTo } from './AlsoGiveTo';
import { DateGiven } from './DateGiven';
import { DeleteRecord, useDeleteRecord } from './DeleteRecord';
import { EditorSubject } from './EditorSubject';
import { NextDue } from './NextDue';
import { PaperworkFields } from './PaperworkFields';
import { PlanFields } from './PlanFields';
import { StepQuestion } from './StepQuestion';
import { TypeFields } from './TypeFields';
import { TypePicker } from './TypePicker';
import type { EditorJob } from '@/lib/medical/editor-job';

export function RecordEditor({ file, job }: { file: DogFile; job: EditorJob }) {
  const editor = useRecordEditor(file, job);
  const deletion = useDeleteRecord();
  const { purpose, saved } = job;
  // Where the plan is settled already, it stands after what the user came to enter.
  const planFirst = purpose === 'startPlan' || purpose === 'add';
  return (
    <FormPage
      title={t(`medical.editor.title.${purpose}`)}
      form={{ ...editor.form, saving: editor.form.saving || deletion.busy }}
    >
      <EditorSubject editor={editor} />
      <Panel>
        {purpose === 'startPlan' && <PlanFields editor={editor} />}
        <TypePicker editor={editor} />
        <StepQuestion editor={editor} />
        {purpose === 'add' && <PlanFields editor={editor} />}
        <TypeFields editor={editor} />
        <DateGiven editor={editor} />
        <NextDue editor={editor} />
        {!planFirst && <PlanFields editor={editor} />}
      </Panel>
      {!saved && <AlsoGiveTo editor={editor} />}
      <PaperworkFields editor={editor} />
      {saved && <DeleteRecord record={saved} onDelete={deletion.run} />}
    </FormPage>
  );
}
