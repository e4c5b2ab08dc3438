import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { PictureLayer } from './PictureLayer';

interface ServerPictureProps {
  path: string;
  style: StyleProp<ViewStyle>;
  /** Keeps it on the device. Not for a partner's photo, which may stop being shared. */
  cached?: boolean;
}

/** Any picture that the server lets this user see. It is clear until it has loaded. */
export const ServerPicture = ({ path, style, cached = false }: ServerPictureProps) => (
  <View style={[styles.frame, style]}>
    <PictureLayer place={{ path, cached }} />
  </View>
);

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
