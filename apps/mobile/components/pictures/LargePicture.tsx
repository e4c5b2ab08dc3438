import { isUpload, type DogPicture } from '@/lib/pictures/dog-pictures';
import { thumbnailPlace } from '@/lib/pictures/picture-source';
import { PictureLayer, type PictureLook } from './PictureLayer';

/** The whole picture over its thumbnail, which comes sooner and may be all that there is offline. */
export const LargePicture = ({ picture, ...look }: PictureLook & { picture: DogPicture }) => (
  <>
    <PictureLayer place={thumbnailPlace(picture)} {...look} />
    {!isUpload(picture) && <PictureLayer place={{ path: picture.url, cached: true }} {...look} />}
  </>
);
