import fc from 'fast-check';
import { expect, it } from 'vitest';
import { deskWithDog, TODAY } from '../../test/desk.ts';
import { id, SEED } from '../../test/values.ts';

/** Days are whole numbers here, with today as 0, so that the reading below shares no date code. */
interface Entry {
  key: number;
  type: string;
  name: string | null;
  result: string | null;
  day: number;
  due: number | null;
  follows: number | null;
  turn: number;
}

const kinds = [
  { type: 'hwTest', name: 'Antigen', result: 'positive' },
  { type: 'hwTest', name: 'Microfilaria', result: 'positive' },
  { type: 'hwTest', name: null, result: 'negative' },
  { type: 'hwTest', name: 'Microfilaria', result: 'negative' },
  ...['hwTest', 'doxy', 'doxy', 'hwTreatment', 'preventative', 'note'].map((type) => ({
    type,
    name: null,
    result: null,
  })),
];

const sketch = fc.record({
  kind: fc.constantFrom(...kinds),
  day: fc.integer({ min: -8, max: 0 }),
  dueAfter: fc.option(fc.nat(12), { freq: 3 }),
  follows: fc.nat(12),
  turn: fc.nat(99),
});

const histories = fc.array(sketch, { maxLength: 9 }).map((sketches) =>
  sketches.map(({ kind, day, dueAfter, follows, turn }, key): Entry => {
    const taken = sketches.slice(0, key).some((earlier) => earlier.follows === follows);
    const due = dueAfter === null ? null : day + dueAfter;
    return { key, ...kind, day, due, turn, follows: follows < key && !taken ? follows : null };
  }),
);

const dayText = (day: number) =>
  new Date(Date.parse(TODAY) + day * 86_400_000).toISOString().slice(0, 10);

/** Enters the records in this order, except that none goes in before the one that it follows. */
function entered(history: Entry[]) {
  const desk = deskWithDog();
  const enter = ({ key, day, due, follows, type, name, result }: Entry) => {
    history.filter((other) => other.key === follows).forEach(enter);
    desk.addRecord(`entry ${key}`, {
      type,
      name,
      result,
      date: dayText(day),
      nextDue: due === null ? null : dayText(due),
      followsRecordId: follows === null ? null : id(`entry ${follows}`),
    });
  };
  history.forEach(enter);
  return desk;
}

/** The heartworm rules, sentence by sentence. */
function plainReading(history: Entry[]) {
  const open = history.filter(
    (entry) =>
      ['doxy', 'hwTreatment'].includes(entry.type) &&
      entry.due !== null &&
      history.every((other) => other.follows !== entry.key),
  );
  const alerts: string[] = [];
  for (const { due } of open) {
    if (due! < 0) alerts.push(`overdue ${dayText(due!)}`);
    else if (due! <= 3) alerts.push(`dueSoon ${dayText(due!)}`);
  }
  let stillPositive = false;
  const unanswered: number[] = [];
  for (const test of history.filter(({ result }) => result === 'positive')) {
    const cleared = history.some(
      ({ result, name, day }) => result === 'negative' && name !== 'Microfilaria' && day > test.day,
    );
    const treated = history.some(({ type, day }) => type === 'hwTreatment' && day >= test.day);
    const planned = open.some(({ due }) => due! >= test.day);
    if (!cleared) stillPositive = true;
    if (!cleared && !treated && !planned) unanswered.push(test.day);
  }
  if (unanswered.length > 0) alerts.push(`overdue ${dayText(Math.min(...unanswered))}`);
  const atLevel = (level: string) => alerts.filter((alert) => alert.startsWith(level)).sort();
  return { alerts: [...atLevel('overdue'), ...atLevel('dueSoon')], stillPositive, open };
}

const forAnyHistory = (check: (history: Entry[]) => void) =>
  fc.assert(fc.property(histories, check), { seed: SEED, numRuns: 1_000 });

it('alerts as a plain reading of the rules does', () =>
  forAnyHistory((history) => {
    const desk = entered(history);
    const { alerts, stillPositive, open } = plainReading(history);
    expect(desk.alerts().map(({ level, dueDate }) => `${level} ${dueDate}`)).toEqual(alerts);
    expect(desk.summary.nothingScheduled).toBe(stillPositive && open.length === 0);
  }));

it('leaves no positive dog without an alert, an open step or "nothing scheduled"', () =>
  forAnyHistory((history) => {
    fc.pre(plainReading(history).stillPositive);
    const desk = entered(history);
    // An open step is one that will alert, at the latest a year on.
    expect(desk.alerts(dayText(365)).length > 0 || desk.summary.nothingScheduled).toBe(true);
  }));

it('does not depend on the order of entry', () =>
  forAnyHistory((history) => {
    const [first, second] = [history, history.toSorted((a, b) => a.turn - b.turn)]
      .map(entered)
      .map(({ alerts, summary }) => [
        alerts(),
        summary.nothingScheduled,
        new Set(summary.careDues),
      ]);
    expect(second).toEqual(first);
  }));
