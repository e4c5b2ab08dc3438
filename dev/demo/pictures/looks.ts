export type Ears = 'floppy' | 'long' | 'pointed' | 'bat' | 'folded';
export type Marking = 'blaze' | 'bib' | 'points' | 'patch' | 'speckles' | 'brindle' | 'cheeks';

export interface Build {
  /** The left ear, then the right. */
  ears: [Ears, Ears];
  /** Half the head's width. */
  cheek: number;
  shaggy?: boolean;
}

export interface Coat {
  /** As the dog's file names it. */
  color: string;
  fur: string;
  ear: string;
  muzzle: string;
  markings?: Marking[];
  iris?: string;
}

export interface Look {
  build: Build;
  coat: Coat;
  puppy: boolean;
  /** Decides the pose, the backdrop and the neckwear. */
  seed: number;
}

export const WHITE = '#fdf8ef';
export const TAN = '#d39552';

export const builds = {
  retriever: { ears: ['floppy', 'floppy'], cheek: 60 },
  bully: { ears: ['folded', 'folded'], cheek: 68 },
  shepherd: { ears: ['pointed', 'pointed'], cheek: 58 },
  hound: { ears: ['long', 'long'], cheek: 54 },
  toy: { ears: ['bat', 'bat'], cheek: 54 },
  collie: { ears: ['pointed', 'folded'], cheek: 57 },
  terrier: { ears: ['folded', 'pointed'], cheek: 55, shaggy: true },
  woolly: { ears: ['floppy', 'floppy'], cheek: 60, shaggy: true },
} satisfies Record<string, Build>;

// prettier-ignore
export const coats = {
  yellow: { color: 'Yellow', fur: '#ecc47f', ear: '#d6a254', muzzle: '#f8e3b8' },
  black: { color: 'Black', fur: '#43414b', ear: '#2d2b34', muzzle: '#62606c', iris: '#a8692e' },
  grizzled: { color: 'Black, gray muzzle', fur: '#48464e', ear: '#312f37', muzzle: '#bdbbc0', iris: '#a8692e' },
  chocolate: { color: 'Chocolate', fur: '#7d5038', ear: '#5e3926', muzzle: '#a06f52', iris: '#c98f35' },
  red: { color: 'Red', fur: '#bd6532', ear: '#934620', muzzle: '#dc9160' },
  fawn: { color: 'Fawn', fur: '#e0ac72', ear: '#c98d50', muzzle: '#f9e7cb', markings: ['bib'] },
  masked: { color: 'Fawn, black mask', fur: '#d0924f', ear: '#7c5232', muzzle: '#66544c', markings: ['bib'] },
  sable: { color: 'Sable', fur: '#bb8546', ear: '#4e3d33', muzzle: '#66544c' },
  apricot: { color: 'Apricot', fur: '#efbb8a', ear: '#dd9c62', muzzle: '#fbe4c9' },
  wheaten: { color: 'Wheaten', fur: '#e3cb9f', ear: '#bb9a66', muzzle: '#f8eed8' },
  white: { color: 'White', fur: '#f7f0e2', ear: '#e0cfb0', muzzle: '#ffffff' },
  gray: { color: 'Gray', fur: '#9d9fa6', ear: '#6f727b', muzzle: '#e1e1e4' },
  blue: { color: 'Blue and white', fur: '#7f8898', ear: '#626b7b', muzzle: WHITE, markings: ['blaze', 'bib'] },
  tan: { color: 'Tan and white', fur: '#d59a5b', ear: '#b4763b', muzzle: WHITE, markings: ['blaze', 'bib'] },
  tuxedo: { color: 'Black and white', fur: '#3f3d47', ear: '#2b2932', muzzle: WHITE, markings: ['blaze', 'bib'], iris: '#a8692e' },
  tricolor: { color: 'Tricolor', fur: '#c9853f', ear: '#4e3628', muzzle: WHITE, markings: ['blaze', 'bib'] },
  blackAndTan: { color: 'Black and tan', fur: '#3f3a3f', ear: '#2a262b', muzzle: TAN, markings: ['points'], iris: '#a8692e' },
  brindle: { color: 'Brindle', fur: '#9a6d45', ear: '#573c29', muzzle: '#e9d9c3', markings: ['brindle', 'bib'] },
  patched: { color: 'White and brown', fur: '#f7f0e2', ear: '#ac6c3c', muzzle: '#ffffff', markings: ['patch'] },
  speckled: { color: 'Blue speckled', fur: '#aab3c0', ear: '#4b505e', muzzle: '#ecd3b0', markings: ['speckles', 'patch'], iris: '#a8692e' },
  redSpeckled: { color: 'Red speckled', fur: '#ecd2b6', ear: '#b5622f', muzzle: WHITE, markings: ['speckles', 'patch'] },
  husky: { color: 'Gray and white', fur: '#747b89', ear: '#565c69', muzzle: WHITE, markings: ['cheeks', 'bib'], iris: '#62b4e6' },
} satisfies Record<string, Coat>;
