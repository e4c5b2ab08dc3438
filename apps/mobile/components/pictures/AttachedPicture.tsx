import type { DocumentLabel } from '@dogear/domain';

interface AttachedPictureProps {
  dogId: string;
  label: DocumentLabel;
  documentId: string | null;
  onChange: (documentId: string | null) => void;
}

export const AttachedPicture = (_: AttachedPictureProps) => null;
