import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfViewProps } from '@/lib/services/deviceServices';

/** The viewer reports no end of rendering, so it counts as idle this long after its last event. */
const RENDER_DURATION_MS = 700;
/** A PDF that never reports its load holds the screen for no longer than this. */
const LOAD_TIMEOUT_MS = 4000;

/** On Android, react-native-pdf can crash if it is closed while it renders, so leaving waits until it is idle. */
export function NativePdfView({ file, onError }: PdfViewProps): ReactElement {
  const navigation = useNavigation();
  const [isRendering, setIsRendering] = useState(true);
  const [delayedAction, setDelayedAction] = useState<NavigationAction | null>(null);
  const idleTimeoutId = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => {
    idleTimeoutId.current = setTimeout(() => setIsRendering(false), LOAD_TIMEOUT_MS);
    return () => clearTimeout(idleTimeoutId.current);
  }, []);

  function markRendering(): void {
    setIsRendering(true);
    clearTimeout(idleTimeoutId.current);
    idleTimeoutId.current = setTimeout(() => setIsRendering(false), RENDER_DURATION_MS);
  }

  usePreventRemove(Platform.OS === 'android' && isRendering, ({ data }) => setDelayedAction(data.action));
  useEffect(() => {
    if (delayedAction && !isRendering) navigation.dispatch(delayedAction);
  }, [delayedAction, isRendering, navigation]);

  return (
    <View onTouchMove={markRendering} style={[styles.frame, delayedAction && styles.inert]}>
      <Pdf
        source={{ uri: file.uri }}
        trustAllCerts={false}
        fitPolicy={0}
        onLoadComplete={markRendering}
        onPageChanged={markRendering}
        onScaleChanged={markRendering}
        onError={onError}
        style={styles.pdf}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  inert: { pointerEvents: 'none' },
  pdf: { flex: 1, backgroundColor: 'transparent' },
});
