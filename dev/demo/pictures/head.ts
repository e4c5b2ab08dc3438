import type { Dice } from '../../sample/dice.ts';
import { TAN, WHITE, type Ears, type Look, type Marking } from './looks.ts';
import { dot, faded, flipped, line, moved, onBothSides, oval, repeated, shape } from './svg.ts';

const INK = '#231c1e';
const PINK = '#eeb0a6';

/** A right ear, from where it meets the head. One with an inside stands behind the head. */
const EARS: Record<Ears, { outline: string; inside?: string }> = {
  floppy: { outline: 'M-22-8C0-16 24-4 33 26C40 52 34 74 20 74C4 74-4 50-8 28C-11 12-16 2-22-8Z' },
  long: { outline: 'M-20-7C4-14 22 2 30 40C38 78 36 112 16 112C-4 112-6 76-7 42C-8 20-12 4-20-7Z' },
  folded: { outline: 'M-26-8C-12-24 16-22 30-6C38 6 34 28 25 35C16 38-10 10-26-8Z' },
  pointed: {
    outline: 'M-38 0C-30-28-12-54 2-60C16-50 20-8 6 30Z',
    inside: 'M-24 2C-18-20-8-36 0-43C8-32 8-6 0 18Z',
  },
  bat: {
    outline: 'M-32 0C-18-30 16-52 36-50C48-26 34 20 4 40Z',
    inside: 'M-18 4C-8-18 14-36 28-37C33-18 24 12 2 28Z',
  },
};

function ear(kind: Ears, { build, coat }: Look, layer: 'behind' | 'before'): string {
  const { outline, inside } = EARS[kind];
  if (layer !== (inside ? 'behind' : 'before')) return '';
  const curls =
    build.shaggy && kind === 'floppy'
      ? repeated(5, (step) => dot(12 + 17 * Math.sin(step * 0.72), 4 + step * 16, 14, coat.ear))
      : '';
  const parts = [shape(outline, coat.ear), curls, inside ? shape(inside, PINK) : ''];
  return moved(`translate(${build.cheek - 10} -50)`, ...parts);
}

const MARKINGS: Record<Marking, (look: Look, dice: Dice) => string> = {
  bib: () => '',
  blaze: () => shape('M-9-66C-4-40-6-16-22 12H22C6-16 4-40 9-66Z', WHITE),
  points: () => onBothSides(oval(38, 30, 20, 17, TAN)),
  patch: ({ coat }) => oval(40, -22, 33, 40, coat.ear),
  cheeks: () => onBothSides(shape('M-1-4C6-16 10-40 27-38C44-36 46-10 72 0V70H-1Z', WHITE)),
  speckles: ({ coat }, { between }) =>
    faded(
      0.5,
      repeated(70, () => dot(between(-62, 62), between(-62, 50), between(10, 24) / 10, coat.ear)),
    ),
  brindle: ({ coat }) =>
    faded(
      0.5,
      onBothSides(
        line(
          'M8-62Q10-52 6-42M24-60Q26-52 21-45M70-10Q56-8 48 0M70 8Q58 8 48 16M66 26Q56 24 46 31',
          coat.ear,
          4.5,
        ),
      ),
    ),
};

function eyes({ coat, puppy }: Look): string {
  const brow = coat.markings?.includes('points')
    ? oval(22, -30, 7, 5, TAN)
    : faded(0.8, line('M17-31Q25-35 33-29', coat.ear, 3.5));
  const eye = (x: number) =>
    moved(
      `translate(${x} -11) scale(${puppy ? 1.2 : 1})`,
      dot(0, 0, 9.4, INK),
      dot(0, 0, 8.2, coat.iris ?? '#5a3520'),
      dot(0, -0.4, 6, INK),
      dot(-2.6, -3.2, 2.9, '#fff'),
      dot(3, 3, 1.2, '#fff'),
    );
  return onBothSides(brow) + eye(-25) + eye(25);
}

function snout({ coat, build }: Look, panting: boolean): string {
  const smile = 'M0 20V29C4 38 18 39 25 28';
  const openMouth = [
    shape('M-22 32C-20 60 20 60 22 32C14 39 4 37 0 29C-4 37-14 39-22 32Z', '#55242b'),
    shape('M-11 43Q0 37 11 43V55C11 70-11 70-11 55Z', '#f08592'),
    line('M0 44V56', '#d66374', 1.6),
  ];
  return [
    oval(0, 30, build.cheek * 0.58, 31, coat.muzzle),
    ...(panting ? openMouth : []),
    onBothSides(line(smile, INK, 2.6)),
    shape('M-14 9C-13 1 13 1 14 9C14 17 6 23 0 23C-6 23-14 17-14 9Z', INK),
    faded(0.4, oval(-4, 8, 5, 2, '#fff')),
  ].join('');
}

/** A dog's head from the front, around 0,0. */
export function head(look: Look, dice: Dice): string {
  const { build, coat } = look;
  const { cheek } = build;
  const [left, right] = build.ears;
  const ears = (layer: 'behind' | 'before') =>
    flipped(ear(left, look, layer)) + ear(right, look, layer);
  const skull = `M0-64C${cheek * 0.7}-64 ${cheek}-40 ${cheek} 2C${cheek} 38 34 58 0 58C-34 58-${cheek} 38-${cheek} 2C-${cheek}-40-${cheek * 0.7}-64 0-64Z`;
  const tufts = repeated(build.shaggy ? 18 : 0, (step) => {
    const angle = (step * Math.PI) / 9;
    return dot(Math.sin(angle) * (cheek - 5), Math.cos(angle) * 55 - 5, 13, coat.fur);
  });
  const markings = (coat.markings ?? []).map((marking) => MARKINGS[marking](look, dice));
  return [
    ears('behind'),
    tufts,
    shape(skull, coat.fur),
    `<clipPath id="skull"><path d="${skull}"/></clipPath><g clip-path="url(#skull)">${markings.join('')}</g>`,
    snout(look, dice.chance(65)),
    eyes(look),
    ears('before'),
  ].join('');
}
