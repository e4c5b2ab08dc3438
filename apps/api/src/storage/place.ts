export interface Bucket {
  setting: string;
  endpoint: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

/** Where a store keeps its objects, with the setting that chose it. */
export type Place = Bucket | { setting: string; folder: string };

export const describePlace = (place: Place) => ('folder' in place ? place.folder : place.endpoint);
