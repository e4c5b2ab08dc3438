import type { QueueEntry } from '@dogear/client';
import type { Routes } from '@/lib/routes/routes';

type FormRoute = { [Name in keyof Routes]: [Name, Routes[Name]] }[keyof Routes];

/**
 * The form that a queued change came from. A refused change opens with its values, to be replaced.
 * A waiting one is already on screen, so it opens as an ordinary edit. That would only queue
 * behind one that the server breaks on, which therefore has no form.
 */
export function formRouteOf({ id, command, refusal, faulted }: QueueEntry): FormRoute | null {
  if (faulted || refusal?.code === 'deleted') return null;
  const entryId = refusal && id;
  switch (command.type) {
    case 'finishIntake':
      return entryId
        ? ['Intake', { draftId: command.dogId }]
        : ['EditProfile', { dogId: command.dogId }];
    case 'updateDog':
      return command.body.status ? null : ['EditProfile', { dogId: command.dogId, entryId }];
    case 'addRecord':
      return [
        'RecordEditor',
        { dogId: command.dogId, entryId, recordId: entryId ? undefined : command.body.id },
      ];
    case 'updateRecord':
      return ['RecordEditor', { dogId: command.dogId, entryId, recordId: command.recordId }];
    case 'addAdopter':
      return [
        'AdopterForm',
        { dogId: command.dogId, entryId, adopterId: entryId ? undefined : command.body.id },
      ];
    case 'updateAdopter':
      return ['AdopterForm', { dogId: command.dogId, entryId, adopterId: command.adopterId }];
    case 'createFoster':
    case 'updateFoster':
      return ['FosterForm', { fosterId: command.fosterId, entryId }];
    case 'createRun':
    case 'updateRun':
      return ['RunForm', { runId: command.runId, entryId }];
    default:
      return null;
  }
}
