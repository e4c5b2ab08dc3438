import { pickBy } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';

/** The values that differ from those a form opened with. Sending the rest would undo a teammate's edit. */
export const onlyChanged = <Values extends object>(opened: NoInfer<Values>, values: Values) =>
  pickBy(values, (value, field) => !isEqual(value, opened[field as keyof Values]));
