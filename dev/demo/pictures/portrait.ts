import { seededDice, type Dice } from '../../sample/dice.ts';
import { head } from './head.ts';
import { TAN, WHITE, type Look } from './looks.ts';
import {
  dot,
  faded,
  ground,
  line,
  moved,
  onBothSides,
  oval,
  repeated,
  shape,
  toJpeg,
} from './svg.ts';

/** A backdrop's light and deeper tones, and neckwear that stands out against them. */
const PALETTES = [
  ['#bfe0f2', '#9ccb9a', '#e2574c'],
  ['#cde8d2', '#9fcfab', '#ef7d3c'],
  ['#fad9c4', '#f0b697', '#2a8f96'],
  ['#dcd5f2', '#bcb1e3', '#e9a825'],
  ['#fbe6a6', '#efc96a', '#3674c9'],
  ['#f7d0d6', '#eaa9b5', '#3d8f68'],
  ['#b9e4e0', '#88c9c4', '#d8507f'],
] as const;

const cloud = (x: number, y: number) =>
  moved(
    `translate(${x} ${y})`,
    line('M-22 0H22', '#fff', 18),
    dot(-6, -9, 14, '#fff'),
    dot(11, -6, 10, '#fff'),
  );

const BACKDROPS: ((deep: string, dice: Dice) => string)[] = [
  (deep, { between }) =>
    faded(0.8, cloud(-145, between(-100, -50)), cloud(148, between(-100, -30))) +
    faded(0.6, oval(150, 130, 220, 85, deep)) +
    oval(-130, 155, 260, 85, deep),
  (deep) => faded(0.4, dot(0, 10, 175, deep)) + faded(0.7, dot(0, 10, 130, deep)),
  (deep) =>
    faded(
      0.55,
      repeated(10, (slat) =>
        moved(`translate(${slat * 42 - 204} 0)`, shape('M0 20L15 2L30 20V150H0Z', '#fff')),
      ),
      line('M-200 52H200', '#fff', 12),
    ) + repeated(9, (bush) => dot(bush * 50 - 200, 150 - (bush % 2) * 10, 40, deep)),
  (deep) =>
    faded(
      0.55,
      repeated(63, (spot) =>
        dot(
          (spot % 9) * 50 - 200 + (Math.floor(spot / 9) % 2) * 25,
          Math.floor(spot / 9) * 46 - 136,
          7,
          deep,
        ),
      ),
    ),
];

function chest({ coat, build }: Look): string {
  const has = (marking: 'bib' | 'points') => coat.markings?.includes(marking);
  const outline = 'M-46 10C-52 60-78 100-80 190H80C78 100 52 60 46 10Z';
  return moved(
    `scale(${build.cheek / 60} 1)`,
    shape(outline, coat.fur),
    faded(0.35, shape(outline, coat.ear)),
    has('bib') ? oval(0, 125, 36, 75, WHITE) : '',
    has('points') ? onBothSides(oval(26, 128, 19, 14, TAN)) : '',
  );
}

const collar = (color: string) =>
  line('M-51 62Q0 96 51 62', color, 13) + dot(0, 96, 10, '#e5b23c') + dot(0, 96, 6, '#f7d777');

const bandana = (color: string) =>
  shape('M-54 54Q0 80 54 54L58 68Q34 108 0 130Q-34 108-58 68Z', color) +
  faded(0.85, onBothSides(dot(38, 78, 3, '#fff') + dot(18, 93, 3, '#fff')), dot(0, 112, 3, '#fff'));

/** A flat portrait whose face survives both a round thumbnail and a wide header. */
export function drawPortrait(look: Look): Promise<Buffer> {
  const dice = seededDice(look.seed);
  const [light, deep, accent] = dice.pick(PALETTES);
  const pose = `translate(0 -8) rotate(${dice.pick([-11, -7, -3, 4, 8, 12])}) scale(1.08)`;
  const neckwear = moved(`scale(${look.build.cheek / 60} 1)`, dice.pick([collar, bandana])(accent));
  return toJpeg(
    ground(light),
    dice.pick(BACKDROPS)(deep, dice),
    moved(look.puppy ? 'scale(0.8 0.92)' : 'scale(1)', chest(look), neckwear),
    moved(pose, head(look, dice)),
  );
}
