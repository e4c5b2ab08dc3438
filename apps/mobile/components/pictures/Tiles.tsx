import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Glyph } from '@/components/ui/Glyph';
import { Touchable } from '@/components/ui/Touchable';
import { usePalette } from '@/hooks/use-palette';
import { isUpload, type DogPicture } from '@/lib/pictures/dog-pictures';
import { thumbnailPlace } from '@/lib/pictures/picture-source';
import { corner, space, tintOf } from '@/theme/tokens';
import { PictureLayer } from './PictureLayer';
import { UploadBadge } from './UploadBadge';

interface TileProps {
  label: string;
  onPress: () => void;
}

interface PictureTileProps extends TileProps {
  picture: DogPicture;
  caption?: string;
  /** A word or two over its upper corner. */
  tag?: string;
}

export const TileGrid = ({ children }: { children: ReactNode }) => (
  <View style={styles.grid}>{children}</View>
);

export function PictureTile({ picture, label, caption, tag, onPress }: PictureTileProps) {
  const { fill: backgroundColor, hairline: borderColor, card } = usePalette();
  return (
    <View style={styles.cell}>
      <View>
        <Touchable
          aria-label={label}
          onPress={onPress}
          style={[styles.tile, styles.edged, { backgroundColor, borderColor }]}
        >
          <Glyph name="image-outline" size={28} />
          <PictureLayer place={thumbnailPlace(picture)} />
          {tag ? (
            <AppText kind="badge" style={[styles.tag, { backgroundColor: card }]}>
              {tag}
            </AppText>
          ) : null}
        </Touchable>
        {isUpload(picture) && (
          <View style={styles.badge}>
            <UploadBadge upload={picture} />
          </View>
        )}
      </View>
      {caption ? (
        <AppText kind="small" centered>
          {caption}
        </AppText>
      ) : null}
    </View>
  );
}

/** `alone` in its grid, it takes the whole row. */
export function AddTile({ label, alone, onPress }: TileProps & { alone: boolean }) {
  const backgroundColor = tintOf(usePalette().action);
  return (
    <View style={[styles.cell, alone && styles.wholeRow]}>
      <Touchable
        aria-label={label}
        onPress={onPress}
        style={[styles.tile, alone && styles.banner, { backgroundColor }]}
      >
        <Glyph name="camera-plus-outline" tone="action" size={28} />
        <AppText kind="detailStrong" tone="action" centered maxFontSizeMultiplier={1.3}>
          {label}
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { width: '50%', maxWidth: 205, gap: space.xs, padding: space.xs },
  wholeRow: { width: '100%', maxWidth: '100%' },
  tile: {
    aspectRatio: 4 / 3,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    overflow: 'hidden',
    borderRadius: corner.card,
  },
  edged: { borderWidth: StyleSheet.hairlineWidth },
  banner: { aspectRatio: 3 },
  tag: {
    position: 'absolute',
    top: space.xs,
    left: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: corner.field,
  },
  badge: {
    alignItems: 'flex-start',
    position: 'absolute',
    left: space.xs,
    right: space.xs,
    bottom: space.xs,
    pointerEvents: 'box-none',
  },
});
