import { pickBy } from 'es-toolkit/object';

/** The values that differ from those a form opened with. Sending the rest would undo a teammate's edit. */
export const onlyChanged = <Values extends object>(opened: NoInfer<Values>, values: Values) =>
  pickBy(values, (value, field) => value !== opened[field as keyof Values]);
