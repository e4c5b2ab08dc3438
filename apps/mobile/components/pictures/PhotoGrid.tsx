interface PhotoGridProps {
  dogId: string;
  firstPhotoId: string | null;
  onMakeFirst: (documentId: string) => void;
}

export const PhotoGrid = (_: PhotoGridProps) => null;
