import type { ReactNode } from 'react';
import { CardButtons } from '@/components/contact/CardButtons';
import type { GlyphName } from '@/components/ui/Glyph';
import { ListRow } from '@/components/ui/ListRow';
import { Panel } from '@/components/ui/Panel';

interface StatusCardProps {
  icon: GlyphName;
  title: string;
  detail?: string;
  /** Its button. */
  children: ReactNode;
}

/** Something that follows from a dog's status, with what to do about it. */
export function StatusCard({ children, ...row }: StatusCardProps) {
  return (
    <Panel flush>
      <ListRow {...row} />
      <CardButtons underRow>{children}</CardButtons>
    </Panel>
  );
}
