import type { DogStatus } from '@dogear/domain';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { StatusPill } from '@/components/dogs/StatusPill';
import { AppText } from '@/components/ui/AppText';
import { BadgedLine } from '@/components/ui/BadgedLine';
import { Glyph, type GlyphName } from '@/components/ui/Glyph';
import { space } from '@/theme/tokens';

interface TimelineRowProps {
  icon: GlyphName;
  title: string;
  note?: string;
  /** The day, and who made the change. */
  stamp: string;
  /** The one that the dog moved to, if it moved. */
  status?: DogStatus;
}

export const TimelineRow = memo(function TimelineRow(props: TimelineRowProps) {
  const { icon, title, note, stamp, status } = props;
  return (
    <View accessible role="article" style={styles.row}>
      <Glyph name={icon} />
      <View style={styles.text}>
        <AppText>{title}</AppText>
        {note ? <AppText kind="detail">{note}</AppText> : null}
        <BadgedLine>
          <AppText kind="detail" tone="muted">
            {stamp}
          </AppText>
          {status && <StatusPill status={status} />}
        </BadgedLine>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  text: { flex: 1, gap: 2 },
});
