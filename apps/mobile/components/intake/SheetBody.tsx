import { createContext, useCallback, useRef, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { SheetContext } from '@/hooks/use-answer';
import type { AnswerSheet } from '@/stores/answer-sheet';
import { space } from '@/theme/tokens';

/** Scrolls a field to the top. Focus alone can leave its error or suggestions under the keyboard. */
export const RevealContext = createContext<((field: View | null) => void) | null>(null);

interface SheetBodyProps {
  sheet: AnswerSheet;
  /** The page's `scrollRef`. */
  scrollRef: RefObject<ScrollView | null>;
  children: ReactNode;
}

/** The content of a page whose fields read and write one answer sheet. */
export function SheetBody({ sheet, scrollRef, children }: SheetBodyProps) {
  const body = useRef<View>(null);
  const reveal = useCallback(
    (field: View | null) => {
      if (!body.current) return;
      field?.measureLayout(body.current, (_, y) => scrollRef.current?.scrollTo({ y }));
    },
    [scrollRef],
  );
  return (
    <SheetContext value={sheet}>
      <RevealContext value={reveal}>
        <View ref={body} collapsable={false} style={styles.body}>
          {children}
        </View>
      </RevealContext>
    </SheetContext>
  );
}

const styles = StyleSheet.create({ body: { gap: space.xl } });
