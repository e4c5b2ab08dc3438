import { seededDice } from '../../sample/dice.ts';
import { faded, ground, line, moved, repeated, shape, toJpeg } from './svg.ts';

const text = (y: number, size: number, fill: string, words: string, weight = 400) =>
  `<text x="-122" y="${y}" font-family="sans-serif" font-size="${size}" font-weight="${weight}" fill="${fill}">${words}</text>`;

/** The sticker from a vial of rabies vaccine, on a ruled card. */
export function drawVaccineLabel(seed: number): Promise<Buffer> {
  const dice = seededDice(seed);
  const sticker = 'M-140-82H140V82H-140Z';
  return toJpeg(
    ground('#efe9dc'),
    repeated(10, (rule) => line(`M-200 ${rule * 30 - 135}H200`, '#d3cdbf', 1)),
    moved(
      `rotate(${dice.between(-5, 5)})`,
      faded(0.12, moved('translate(3 4)', shape(sticker, '#000'))),
      shape(sticker, '#fff'),
      shape('M-140-82H140V-36H-140Z', dice.pick(['#1f5fa8', '#23795b', '#7a3b96'])),
      text(-51, 22, '#fff', 'Rabies Vaccine', 700),
      text(-13, 12, '#333', 'Killed virus · 1 dose · 1 mL'),
      text(7, 12, '#333', `Serial ${dice.digits(6)}`, 700),
      repeated(40, (bar) =>
        shape(`M${bar * 6 - 122} 20h${dice.between(1, 4)}v32H${bar * 6 - 122}Z`, '#222'),
      ),
      text(70, 9, '#666', 'Sample label, not a real product'),
    ),
  );
}
